import type { Author } from '@quadwire/contract';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { UserGearIcon } from 'phosphor-react-native/src/icons/UserGear';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsBlocked, useUnblockMember } from '../../hooks/profile/useBlocks';
import { useCurrentUser } from '../../store/sessionStore';
import { canModerate } from '../../utils/moderationActions';
import { BottomSheet, IconButton, RowGroup, SettingsRow } from '../common';
import { MemberSheet } from '../moderation/MemberSheet';
import { BlockDialog } from './BlockDialog';

/** The header buttons of another member's page, with the sheets and the dialog that they open. */
export function AuthorActions({ author }: { author: Author }): ReactElement {
  const { t } = useTranslation();
  const viewer = useCurrentUser();
  const { id, displayName: name } = author;
  const [visibleModal, setVisibleModal] = useState<'menu' | 'block' | 'member' | null>(null);
  const closeModal = (): void => setVisibleModal(null);
  const isBlocked = useIsBlocked(id);
  const unblock = useUnblockMember(author);

  function toggleBlock(): void {
    setVisibleModal(isBlocked ? null : 'block');
    if (isBlocked) void unblock.startWrite();
  }

  return (
    <>
      {canModerate(viewer) && (
        <>
          <IconButton
            icon={UserGearIcon}
            label={t('moderation.member.title')}
            onPress={() => setVisibleModal('member')}
          />
          <MemberSheet memberId={id} isVisible={visibleModal === 'member'} onClose={closeModal} />
        </>
      )}
      <IconButton
        icon={DotsThreeIcon}
        weight="bold"
        label={t('post.menu')}
        onPress={() => setVisibleModal('menu')}
      />
      <BottomSheet
        isVisible={visibleModal === 'menu'}
        title={t('post.menu')}
        isTitleHidden
        onClose={closeModal}
      >
        <RowGroup>
          <SettingsRow
            icon={ProhibitIcon}
            label={t(`post.actions.${isBlocked ? 'unblock' : 'block'}.long`, { name })}
            trailing={null}
            isDestructive={!isBlocked}
            onPress={toggleBlock}
          />
        </RowGroup>
      </BottomSheet>
      <BlockDialog
        author={author}
        isVisible={visibleModal === 'block'}
        onClose={closeModal}
        onBlocked={closeModal}
      />
    </>
  );
}

import type { Author } from '@quadwire/contract';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsBlocked, useUnblockMember } from '../../hooks/profile/useBlocks';
import { Banner } from '../common';

/** Offers Unblock on a post that was opened by link although its author is blocked. */
export function BlockedAuthorBanner({ author }: { author: Author }): ReactElement | null {
  const { t } = useTranslation();
  const unblock = useUnblockMember(author);
  if (!useIsBlocked(author.id)) return null;
  return (
    <Banner
      icon={ProhibitIcon}
      message={t('author.blockedTitle', { name: author.displayName })}
      action={{
        label: t('post.actions.unblock.short'),
        isLoading: unblock.isPending,
        onPress: () => unblock.startWrite(),
      }}
      isRounded
    />
  );
}

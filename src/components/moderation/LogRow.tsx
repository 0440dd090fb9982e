import type { ModerationAction } from '@quadwire/contract';
import { useNavigation } from '@react-navigation/native';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes } from '../../theme';
import { IconButton } from '../common';
import { ActionSummary } from './ActionSummary';
import { QueueRow } from './QueueRow';

interface LogRowProps {
  action: ModerationAction;
  onOpenMember: (memberId: string) => void;
}

export function LogRow({ action, onOpenMember }: LogRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = action;
  const postId = action.post?.id;
  return (
    <QueueRow
      heading={<ActionSummary action={action} isMemberShown />}
      onOpenPost={postId ? () => navigation.navigate('PostDetail', { postId }) : undefined}
      trailing={
        member && (
          <IconButton
            icon={UserIcon}
            iconSize={sizes.smallIcon}
            hasBackground
            label={t('moderation.openMember', { name: member.displayName })}
            onPress={() => onOpenMember(member.id)}
          />
        )
      }
    />
  );
}

import type { ModerationAction } from '@quadwire/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionSummary } from './ActionSummary';
import { QueueRow } from './QueueRow';

interface LogRowProps {
  action: ModerationAction;
  onOpenMember: (memberId: string) => void;
}

export function LogRow({ action, onOpenMember }: LogRowProps): ReactElement {
  const navigation = useNavigation();
  const postId = action.post?.id;
  return (
    <QueueRow
      heading={<ActionSummary action={action} isMemberShown />}
      onOpenPost={postId ? () => navigation.navigate('PostDetail', { postId }) : undefined}
      member={action.member}
      onOpenMember={onOpenMember}
    />
  );
}

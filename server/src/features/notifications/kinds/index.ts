import type { NotificationKind } from '@quadwire/contract';

import { EVENT_KINDS } from './event-kinds';
import type { KindDefinition, KindDefinitions } from './kind-definition';
import { MODERATION_KINDS } from './moderation-kinds';

export const IS_ACTIVE_MODERATOR_SQL = `(users.is_moderator
  and (users.suspended_until > now()) is not true)`;

const KINDS: KindDefinitions<NotificationKind> = {
  ...EVENT_KINDS,
  ...MODERATION_KINDS,
  report_received: {
    audienceSql: IS_ACTIVE_MODERATOR_SQL,
    isCurrentSql: 'posts.report_count > 0',
    isPushOnly: true,
    shouldIgnoreBlocks: true,
    buildPush: (_content, { postTitle }) => ({ title: 'A post was reported', body: postTitle }),
  },
};

export function getKindDefinition(kind: NotificationKind): KindDefinition {
  return KINDS[kind] as KindDefinition;
}

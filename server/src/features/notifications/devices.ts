import type { NotificationKind, PushPlatform } from '@quadwire/contract';

import type { Database } from '../../infrastructure/database/connection';
import { bindParameters } from '../../infrastructure/database/named-sql';
import { IS_SESSION_UNEXPIRED_SQL } from '../auth/sessions';
import { IS_ACTIVE_MODERATOR_SQL } from '../users/user-sql';
import { getKindDefinition } from './kinds';
import {
  buildHasNoBlockSql,
  buildIsPermittedSql,
  NOTIFICATIONS_WITH_POSTS_SQL,
} from './notification-sql';

export interface Device {
  sessionId: string;
  token: string;
  platform: PushPlatform;
  timeZone: string | null;
}

const IS_RECIPIENT_SQL = `users.id in (
  select user_id from notification_recipients where notification_id = $id)`;

/** Lists the devices that should get a notification now, among `sessionIds` if it is given. */
export async function listDevices(
  database: Database,
  { id, kind }: { id: string; kind: NotificationKind },
  sessionIds?: string[],
): Promise<Device[]> {
  const { audienceSql, isCurrentSql, isPushOnly, shouldIgnoreBlocks } = getKindDefinition(kind);
  const conditions = [
    IS_SESSION_UNEXPIRED_SQL,
    // `sessionIds` come from the recorded recipients, who do not change.
    isPushOnly ? (audienceSql ?? 'false') : !sessionIds && IS_RECIPIENT_SQL,
    isCurrentSql,
    buildIsPermittedSql('users.id', IS_ACTIVE_MODERATOR_SQL),
    !shouldIgnoreBlocks && buildHasNoBlockSql('users.id'),
    sessionIds && 'session_id = any($sessionIds)',
  ];
  const { rows } = await bindParameters<Device>(
    `select session_id, token, platform, time_zone
    from ${NOTIFICATIONS_WITH_POSTS_SQL}, push_tokens
      join users on users.id = push_tokens.user_id
      join sessions on sessions.id = session_id
    where notifications.id = $id and (${conditions.filter(Boolean).join(') and (')})`,
    { id, sessionIds },
  ).execute(database);
  return rows;
}

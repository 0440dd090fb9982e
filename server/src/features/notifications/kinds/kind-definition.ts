import type {
  NotificationContent,
  NotificationKind,
  PushChannel,
  PushOnlyContent,
} from '@quadwire/contract';

import type { Database } from '../../../infrastructure/database/connection';
import type { PushMessage } from '../../../infrastructure/push/push-sender';

export type Content<Kind extends NotificationKind = NotificationKind> = Extract<
  NotificationContent | PushOnlyContent,
  { kind: Kind }
>;

export interface PushContext {
  /** The current title; empty if there is no post. */
  postTitle: string;
  deviceTimeZone: string | null;
  communityTimeZone: string | null;
}

/** Without a `title`, the message has the community's name. */
type PushText = Pick<PushMessage, 'body' | 'expirationTime'> & { title?: string };

/** The SQL conditions read the relations `users`, `notifications` and `posts`. */
export interface KindDefinition<Kind extends NotificationKind = NotificationKind> {
  /** True for each member to notify. Without it, `createNotification` needs `recipientIds`. */
  audienceSql?: string;
  /** Once this is false, no audience is recorded, and no push is sent or retried. */
  isCurrentSql?: string;
  /** On the phone, a push replaces an earlier one of its group and post. The default is the kind. */
  collapseGroup?: string;
  /** The default is `activity`. */
  channel?: PushChannel;
  isPushOnly?: boolean;
  shouldIgnoreBlocks?: boolean;
  buildPush(content: Content<Kind>, context: PushContext): PushText;
  /** Runs in the transaction that records the recipients. */
  onDispatch?(transaction: Database, postId: string): Promise<unknown>;
}

export type KindDefinitions<Kinds extends NotificationKind> = {
  [Kind in Kinds]: KindDefinition<Kind>;
};

import type {
  MemberRecord,
  ModerationActionType,
  ExpectedName,
  SuspensionInput,
} from '@quadwire/contract';
import type { Updateable } from 'kysely';

import type { Database, Tables } from '../../infrastructure/database/connection';
import { ApiError, createNotFoundError } from '../../infrastructure/http/api-error';
import type { Services } from '../../infrastructure/services';
import { createNotification, type NewNotification } from '../notifications/create-notification';
import { selectUser } from '../users/select-user';
import { getActiveSuspension, serializeUser, type UserRow } from '../users/user-json';
import { findModerationActions, recordModerationAction } from './action-log';
import { hideMemberPosts } from './hide-member-posts';

const MEMBER_ACTION_COUNT = 50;
const DAY_MS = 24 * 3_600_000;

export interface MemberChange {
  type: ModerationActionType;
  columns: Updateable<Tables['users']>;
  detail?: string;
  /** Sent to the member. */
  notification?: NewNotification;
  shouldHidePosts?: boolean;
}

/** What the moderator saw of the member. An absent field is not checked. */
type ExpectedMember = ExpectedName & Pick<SuspensionInput, 'expectedSuspendedUntil'>;

function assertMemberState(member: UserRow, expected: ExpectedMember): void {
  for (const [name, storedValue] of [
    ['expectedDisplayName', member.displayName],
    ['expectedSuspendedUntil', getActiveSuspension(member)?.until ?? null],
  ] as const) {
    if (expected[name] === undefined || expected[name] === storedValue) continue;
    throw new ApiError('member_changed', `${name} differs from the state of member ${member.id}`);
  }
}

export async function getMemberRecord(database: Database, memberId: string): Promise<MemberRecord> {
  const member = await selectUser(database, memberId).executeTakeFirstOrThrow(() =>
    createNotFoundError('member', memberId),
  );
  const email = member.deletedAt === null ? member.email : null;
  const { id, displayName, faculty, isModerator, isVerified, createdAt, suspension } =
    serializeUser(member);
  const actions = await findModerationActions(database, { memberId, limit: MEMBER_ACTION_COUNT });
  return {
    id,
    email,
    displayName,
    faculty,
    isModerator,
    isVerified,
    createdAt,
    suspension,
    actions,
  };
}

/** Replaces the name with a neutral one and clears the faculty, which can impersonate too. */
export function planNameReset({ id, displayName, faculty }: UserRow): MemberChange | null {
  const neutralName = `Member ${id.slice(0, 4).toUpperCase()}`;
  if (displayName === null || (displayName === neutralName && faculty === null)) return null;
  return {
    type: 'reset_name',
    columns: { displayName: neutralName, faculty: null, verifiedAt: null },
    detail: displayName,
    notification: { kind: 'name_reset' },
  };
}

export function planSuspension({
  durationDays,
  reason,
  shouldHidePosts,
}: SuspensionInput): MemberChange {
  const suspendedUntil = new Date(Date.now() + durationDays * DAY_MS);
  return {
    type: 'suspend',
    columns: { suspendedUntil, suspensionReason: reason },
    detail: reason,
    shouldHidePosts,
  };
}

export function planSuspensionLift(member: UserRow): MemberChange | null {
  if (getActiveSuspension(member) === null) return null;
  return { type: 'lift_suspension', columns: { suspendedUntil: null, suspensionReason: null } };
}

/** Applies and logs the change that `planChange` returns for the locked row; null is a no-op. */
export async function changeMember(
  { database, jobQueue }: Services,
  moderatorId: string | null,
  memberId: string,
  planChange: (member: UserRow) => MemberChange | null,
  expected: ExpectedMember = {},
): Promise<MemberRecord> {
  if (memberId === moderatorId) {
    throw new ApiError('own_account', `id must name another member, got the caller's ${memberId}`);
  }
  return database.transaction().execute(async (transaction) => {
    // The log entry locks the moderator. In id order, two who act on each other cannot deadlock.
    if (moderatorId !== null && moderatorId < memberId) {
      await selectUser(transaction, moderatorId).forKeyShare().execute();
    }
    // The lock waits for a post that the member is publishing, and a later one sees the change.
    const member = await selectUser(transaction, memberId).forUpdate().executeTakeFirst();
    if (member) assertMemberState(member, expected);
    const change = member && planChange(member);
    if (change) {
      const { type, columns, detail, notification } = change;
      await transaction.updateTable('users').set(columns).where('id', '=', memberId).execute();
      if (change.shouldHidePosts)
        await hideMemberPosts(transaction, jobQueue, moderatorId, memberId, detail ?? null);
      await recordModerationAction(transaction, {
        type,
        moderatorId,
        memberId,
        detail,
        suspendedUntil: columns.suspendedUntil,
      });
      if (notification) {
        await createNotification(transaction, jobQueue, notification, { recipientIds: [memberId] });
      }
    }
    return getMemberRecord(transaction, memberId);
  });
}

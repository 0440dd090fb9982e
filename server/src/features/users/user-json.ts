import type { Suspension, User } from '@quadwire/contract';
import type { Selectable } from 'kysely';

import type { Tables } from '../../infrastructure/database/connection';

export type UserRow = Selectable<Tables['users']>;

export function getActiveSuspension(
  row: Pick<UserRow, 'suspendedUntil' | 'suspensionReason'>,
): Suspension | null {
  if (row.suspendedUntil === null || row.suspendedUntil.getTime() <= Date.now()) return null;
  return { until: row.suspendedUntil.toISOString(), reason: row.suspensionReason ?? '' };
}

export function serializeUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    faculty: row.faculty,
    isModerator: row.isModerator,
    isVerified: row.verifiedAt !== null,
    notifyEvents: row.notifyEvents,
    createdAt: row.createdAt.toISOString(),
    suspension: getActiveSuspension(row),
  };
}

import { ApiError } from '../../infrastructure/http/api-error';
import type { UserRow } from '../users/user-json';
import type { MemberChange } from './member-tools';

export function planVerification({ id, displayName, verifiedAt }: UserRow): MemberChange | null {
  if (displayName === null) throw new ApiError('not_found', `member ${id} has no displayName`);
  if (verifiedAt !== null) return null;
  return {
    type: 'verify',
    columns: { verifiedAt: new Date() },
    notification: { kind: 'account_verified' },
  };
}

export function planVerificationRemoval({ verifiedAt }: UserRow): MemberChange | null {
  return verifiedAt === null ? null : { type: 'unverify', columns: { verifiedAt: null } };
}

import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    displayName: string | null;
    faculty: string | null;
    isModerator: Generated<boolean>;
    notifyEvents: Generated<boolean>;
    rulesAcceptedAt: Date | null;
    verifiedAt: Date | null;
    suspendedUntil: Date | null;
    suspensionReason: string | null;
    createdAt: Generated<Date>;
  };
  sessions: {
    id: Generated<string>;
    tokenHash: Buffer;
    userId: string;
    createdAt: Generated<Date>;
    lastUsedAt: Generated<Date>;
  };
  signInCodes: { id: Generated<string>; emailHash: string; codeHash: string; expiresAt: Date };
  retainedSuspensions: { emailHash: string; suspendedUntil: Date; suspensionReason: string | null };
  blocks: { blockerId: string; blockedId: string; createdAt: Generated<Date> };
  rateLimits: { key: string; hitTimes: Date[]; expiresAt: Date };
}

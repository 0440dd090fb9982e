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
    reviewMailSentAt: Date | null;
    /** Set on a deleted account's tombstone, whose `email` is a keyed hash. */
    deletedAt: Date | null;
    createdAt: Generated<Date>;
  };
  sessions: {
    id: Generated<string>;
    tokenHash: Buffer;
    userId: string;
    createdAt: Generated<Date>;
    lastUsedAt: Generated<Date>;
  };
  deletedAccountSessions: { tokenHash: Buffer; deletedAt: Generated<Date> };
  signInCodes: {
    id: Generated<string>;
    emailHash: string;
    networkHash: string | null;
    codeHash: string;
    backupCodeHash: string | null;
    isUsed: Generated<boolean>;
    isCounted: Generated<boolean>;
    createdAt: Generated<Date>;
    expiresAt: Date;
  };
  signInGuesses: {
    emailHash: string;
    networkHash: string;
    clientHash: string;
    codeCount: number;
    createdAt: Generated<Date>;
  };
  blocks: { blockerId: string; blockedId: string; createdAt: Generated<Date> };
  rateLimits: { key: string; hitTimes: Date[]; expiresAt: Date };
}

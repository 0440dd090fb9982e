import type { ModerationActionType, ReportReason } from '@quadwire/contract';
import type { Generated } from 'kysely';

export type ReportStatus = 'open' | 'dismissed' | 'actioned';

export interface ModerationTables {
  reports: {
    id: Generated<string>;
    postId: string;
    reporterId: string | null;
    reason: ReportReason;
    note: string | null;
    status: Generated<ReportStatus>;
    reportedTitle: string;
    reportedBody: string;
    reportedEventLocation: string | null;
    createdAt: Generated<Date>;
  };
  campusNotice: {
    isSingleton: Generated<boolean>;
    id: string;
    postId: string;
    expiresAt: Date;
    isAnnounced: boolean;
  };
  moderationActions: {
    id: Generated<string>;
    type: ModerationActionType;
    moderatorId: string | null;
    memberId: string | null;
    postId: string | null;
    detail: string | null;
    deletedPostTitle: string | null;
    suspendedUntil: Date | null;
    createdAt: Generated<Date>;
  };
}

/** Inclusive length range in Unicode code points. A `min` of 0 marks an optional field. */
export interface LengthRange {
  readonly min: number;
  readonly max: number;
}

export const TEXT_LIMITS = {
  displayName: { min: 2, max: 40 },
  faculty: { min: 0, max: 60 },
  title: { min: 5, max: 120 },
  body: { min: 20, max: 5000 },
  eventLocation: { min: 0, max: 100 },
  cancellationNote: { min: 0, max: 200 },
  imageAltText: { min: 0, max: 300 },
  reportNote: { min: 0, max: 200 },
  moderationReason: { min: 0, max: 200 },
  searchQuery: { min: 1, max: 120 },
} as const satisfies Record<string, LengthRange>;

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 50;
/** Most entries in one `GET /posts/recent` response. */
export const MAX_RECENT_POST_COUNT = 100;
/** Most posts in one `POST /posts/changes` request. */
export const MAX_CHECKED_POST_COUNT = 200;
/** How long after its `createdAt` a post is assumed to commit, where no poll position decides. */
export const MAX_COMMIT_DELAY_SECONDS = 60;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_RESEND_SECONDS = 30;
/** How long a wrong sign-in code counts against the guess limits. */
export const GUESS_WINDOW_DAYS = 7;
export const SESSION_IDLE_DAYS = 30;
export const SESSION_LIFETIME_DAYS = 180;

export const MAX_IMAGE_EDGE_PIXELS = 1600;
export const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
/** The time that the largest image takes at 160 kbit/s. The app and the server both allow it. */
export const UPLOAD_TIMEOUT_MS = Math.ceil(MAX_IMAGE_BYTES / 20_000) * 1000;

export const MAX_POSTS_PER_DAY = 10;
export const MAX_EXPORTS_PER_DAY = 5;
export const MAX_LIKE_ACTIONS_PER_MINUTE = 60;
export const MAX_ATTENDANCE_ACTIONS_PER_MINUTE = 30;

/** Number of open reports at which a post is hidden until a moderator reviews it. */
export const AUTO_HIDE_REPORT_COUNT = 5;
/** Retention of a deleted post's reported text, which only moderators can read. */
export const REPORTED_TEXT_RETENTION_DAYS = 30;
export const MAX_SUSPENSION_DAYS = 365;
/** Retention of the blocks against a deleted account, and of the record of what it reported. */
export const DELETED_ACCOUNT_RETENTION_DAYS = 180;
export const IDEMPOTENCY_KEY_RETENTION_DAYS = 30;

export const NOTIFICATION_RETENTION_DAYS = 60;

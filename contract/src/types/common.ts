/** HTTP status of each error reason. Reasons are stable; the app chooses its text from them. */
export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  invalid_cursor: 400,
  invalid_image: 400,
  undeliverable_email: 400,
  invalid_code: 401,
  expired_code: 401,
  used_code: 401,
  backup_code_required: 401,
  invalid_session: 401,
  domain_not_allowed: 403,
  profile_incomplete: 403,
  suspended: 403,
  not_author: 403,
  not_moderator: 403,
  own_post: 403,
  own_account: 403,
  not_found: 404,
  request_timeout: 408,
  already_reported: 409,
  not_an_event: 409,
  event_past: 409,
  event_cancelled: 409,
  idempotency_conflict: 409,
  post_changed: 409,
  member_changed: 409,
  cursor_expired: 410,
  payload_too_large: 413,
  image_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
  media_unavailable: 503,
  overloaded: 503,
} as const;
export type ErrorReason = keyof typeof ERROR_STATUS_CODES;

export interface ErrorResponse {
  reason: ErrorReason;
  /** Technical English, except for `rate_limited`, whose message is written for the member. */
  message: string;
  /** Messages for the member, by field name. */
  fieldErrors?: Record<string, string>;
  /** With `idempotency_conflict`: the post that the key created. */
  postId?: string;
  /** With `invalid_session`: the session ended because its account was deleted. */
  isAccountDeleted?: boolean;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `GET /config` */
export interface CommunityConfig {
  communityName: string;
  contactEmail: string;
  allowedEmailDomains: string[];
  isPushEnabled: boolean;
  /** The campus's IANA time zone; null if the operator has set none. */
  timeZone: string | null;
  /** Base of shared links and public pages, without a trailing slash. */
  publicUrl: string;
  /** An app of an earlier version asks to be updated. */
  minimumAppVersion: string | null;
  appStoreUrl: string | null;
  playStoreUrl: string | null;
}

import type { ErrorReason } from '@quadwire/contract';

const timeout = 'The server is taking too long to answer. Try again.';
const unavailable = 'Quadwire is unavailable right now. Try again in a moment.';
const staleList = 'This list is out of date. Refresh it to keep reading.';

export const errors = {
  unknown: 'Something went wrong. Try again.',
  unreachable: 'No connection. Check your network and try again.',
  cancelled: 'That was interrupted before it finished.',
  timeout,
  gateway: unavailable,
  suspension:
    "Your account is suspended until {{until}}. You can still read, but you can't post, edit, like or report.\nReason: {{reason}}",
  reasons: {
    invalid_request: "Some of that wasn't accepted. Check it and try again.",
    invalid_cursor: staleList,
    cursor_expired: staleList,
    invalid_image: "That photo can't be read. Choose another one.",
    invalid_code: "That code isn't right. Check it and try again.",
    expired_code: 'That code has expired. Ask for a new one.',
    used_code: 'That code was already used. Ask for a new one.',
    undeliverable_email: "We can't deliver e-mail there. Check the address.",
    invalid_session: 'Your session has ended. Sign in again.',
    domain_not_allowed: 'Use your university e-mail address.',
    profile_incomplete: 'Add your name in Profile first.',
    suspended: 'Your account is suspended. Profile says why and until when.',
    not_author: 'Only its author can change this post.',
    not_moderator: 'Only moderators can do that.',
    own_post: "You can't do that to your own post.",
    own_account: "You can't do that to your own account.",
    not_found: 'This is no longer available.',
    request_timeout: timeout,
    already_reported: "You've already reported this post.",
    not_an_event: 'This post is no longer an event.',
    event_past: 'This event is over.',
    event_cancelled: 'This event has been cancelled.',
    post_changed: 'This post has changed. Take another look.',
    payload_too_large: "That's too large to send.",
    image_too_large: 'That photo is too large. Choose a smaller one.',
    unsupported_media_type: 'Choose a JPEG or PNG photo.',
    database_unavailable: unavailable,
    overloaded: unavailable,
    mail_unavailable: "We couldn't send the e-mail. Try again in a moment.",
    media_unavailable: 'Photos are unavailable right now. Try again in a moment.',
  } satisfies Partial<Record<ErrorReason, string>>,
} as const;

export const APP_SCHEME = 'quadwire';

/** First path segment of a post's link, both under `PUBLIC_URL` and in the app scheme. */
export const POST_LINK_SEGMENT = 'p';

/** Returns the shareable link of a post. `publicUrl` has no trailing slash. */
export function buildPostLink(publicUrl: string, postId: string): string {
  return `${publicUrl}/${POST_LINK_SEGMENT}/${postId}`;
}

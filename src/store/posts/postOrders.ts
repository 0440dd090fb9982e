import type { PostComparator } from './listSource';

/** UTC timestamps and UUIDs sort by code unit as they do in PostgreSQL. */
function compareText(text: string, otherText: string): number {
  return Number(text > otherText) - Number(text < otherText);
}

export const compareNewestFirst: PostComparator = (post, otherPost) =>
  compareText(otherPost.createdAt, post.createdAt) || compareText(otherPost.id, post.id);

export const compareByEventStart: PostComparator = (post, otherPost) =>
  compareText(post.eventStart ?? '', otherPost.eventStart ?? '') ||
  compareText(post.id, otherPost.id);

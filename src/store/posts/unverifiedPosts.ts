// A saved post, or the response to a write, can be older than the poll's position. No change would
// ever correct it, so the next poll checks it by id.

export interface UnverifiedEntry {
  postId: string;
  /** Which of the post's fields may be outdated. */
  scope: 'post' | 'engagement';
}

const entriesById = new Map<string, UnverifiedEntry>();

export function markUnverified(postIds: string[], scope: UnverifiedEntry['scope'] = 'post'): void {
  for (const postId of postIds) {
    const isWholePost = entriesById.get(postId)?.scope === 'post';
    entriesById.set(postId, { postId, scope: isWholePost ? 'post' : scope });
  }
}

export function listUnverifiedEntries(): UnverifiedEntry[] {
  return [...entriesById.values()];
}

/** A post that was marked again after `entries` were listed stays unverified. */
export function markVerified(entries: UnverifiedEntry[]): void {
  for (const entry of entries) {
    if (entriesById.get(entry.postId) === entry) entriesById.delete(entry.postId);
  }
}

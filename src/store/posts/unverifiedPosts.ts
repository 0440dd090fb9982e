// A saved post, or the response to a write, can be older than the poll's position. No change would
// ever correct it, so the next poll checks it by id.

/** What may be outdated: a post's counts, all of it, or its removal. Each includes the previous. */
const scopes = ['engagement', 'post', 'removal'] as const;

export interface UnverifiedEntry {
  postId: string;
  scope: (typeof scopes)[number];
}

const entriesById = new Map<string, UnverifiedEntry>();

export function markUnverified(postIds: string[], scope: UnverifiedEntry['scope'] = 'post'): void {
  for (const postId of postIds) {
    const previousScope = entriesById.get(postId)?.scope ?? scope;
    const isWider = scopes.indexOf(scope) > scopes.indexOf(previousScope);
    entriesById.set(postId, { postId, scope: isWider ? scope : previousScope });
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

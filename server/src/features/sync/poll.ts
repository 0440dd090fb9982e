import type { PolledChanges, RecentPosts } from '@quadwire/contract';
import type pg from 'pg';

import type { Viewer } from '../../infrastructure/identity/viewer';
import type { Services } from '../../infrastructure/services';
import { getReviewCounts } from '../moderation/review-counts';
import { MAX_CHANGE_COUNT, readChangeLog, type Change, type ChangeKind } from './change-log';
import { decodePosition, encodePosition } from './poll-position';
import { comparePosts, listAuthors } from './post-changes';
import { listNewPostsById, listNewPostsSince } from './recent-posts';

export const MAX_WHOLE_POST_COUNT = 50;
/** No post has this version, so comparing with it selects the whole post. */
const UNKNOWN_VERSION = 0;

const ADDING_KINDS: ChangeKind[] = ['created', 'restored', 'marked'];
const WHOLE_POST_KINDS: ChangeKind[] = [...ADDING_KINDS, 'updated', 'updated_while_hidden'];
const POST_KINDS: ChangeKind[] = [...WHOLE_POST_KINDS, 'counted', 'unmarked'];

function selectIds(entries: Change[], kinds: ChangeKind[]): string[] {
  return [...new Set(entries.filter(({ kind }) => kinds.includes(kind)).map(({ id }) => id))];
}

/** A change of the viewer's blocks or role can affect any number of posts. */
function canListChanges(entries: Change[]): boolean {
  return (
    entries.length <= MAX_CHANGE_COUNT &&
    selectIds(entries, WHOLE_POST_KINDS).length <= MAX_WHOLE_POST_COUNT &&
    entries.every(({ kind }) => kind !== 'account')
  );
}

async function loadChanges(
  pool: pg.Pool,
  viewer: Viewer,
  entries: Change[],
): Promise<PolledChanges> {
  const wholePostIds = selectIds(entries, WHOLE_POST_KINDS);
  const knownPosts = selectIds(entries, POST_KINDS).map((id) => ({
    id,
    version: wholePostIds.includes(id) ? UNKNOWN_VERSION : null,
  }));
  const { posts, engagements, removedPostIds } = await comparePosts(pool, viewer, knownPosts);
  return {
    posts,
    engagements,
    authors: await listAuthors(pool, viewer, selectIds(entries, ['author'])),
    // A like of a hidden post must not reveal its id.
    removedPostIds: removedPostIds.filter((id) => wholePostIds.includes(id)),
    addedPostIds: selectIds(entries, ADDING_KINDS).filter((id) => !removedPostIds.includes(id)),
  };
}

/** Posts are read after the position is taken. A change in between is repeated by the next poll. */
export async function pollChanges(
  { config: { authSecret }, database, pool }: Services,
  viewer: Viewer,
  query: { since?: string; position: string },
): Promise<RecentPosts> {
  const previousPosition = decodePosition(authSecret, viewer.id, query.position);
  const { position, asOf, status, entries } = await readChangeLog(pool, viewer, previousPosition);
  const reviewCounts = viewer.isModerator ? await getReviewCounts(pool) : null;
  const fields = {
    status: { ...status, isSuspended: viewer.isSuspended, reviewCounts },
    position: encodePosition(authSecret, viewer.id, position),
    asOf,
  };

  if (entries !== null && canListChanges(entries)) {
    const items = await listNewPostsById(pool, viewer.id, selectIds(entries, ['created']));
    return { items, overflow: [], changes: await loadChanges(pool, viewer, entries), ...fields };
  }
  const blocks = await database
    .selectFrom('blocks')
    .select('blockedId')
    .where('blockerId', '=', viewer.id)
    .execute();
  return {
    ...(await listNewPostsSince(pool, viewer.id, query.since ?? null)),
    changes: null,
    blockedMemberIds: blocks.map(({ blockedId }) => blockedId),
    ...fields,
  };
}

import { ApiError } from '../../infrastructure/http/api-error';
import { IS_LISTED_SQL } from '../posts/post-sql';
import { buildNewestFirstSql } from './chronological-lists';
import type { ScrollOrigin } from './page-response';
import { preparePostList, type PostList, type PostPage } from './post-page';
import {
  FIRST_RANKED_POSITIONS_SQL,
  LATER_RANKED_POSITIONS_SQL,
  RANKING_WINDOW_SQL,
} from './ranking-sql';

/** A later page reads every like since the first, so a scroll cannot last forever. */
export const HOME_CURSOR_LIFETIME_MINUTES = 60;

const listFirstRankedPosts = preparePostList('list-first-ranked-posts', FIRST_RANKED_POSITIONS_SQL);

const listLaterRankedPosts = preparePostList<ScrollOrigin>(
  'list-later-ranked-posts',
  LATER_RANKED_POSITIONS_SQL,
);

const listUnrankedPosts = preparePostList<{ asOf: string }>(
  'list-unranked-posts',
  buildNewestFirstSql(
    `created_at < (select $asOf::timestamptz - ${RANKING_WINDOW_SQL}) and ${IS_LISTED_SQL}`,
  ),
);

/** Both times are the database's, whose clock also prunes the like history. */
function assertUnexpired({ asOf }: ScrollOrigin, page: PostPage): PostPage {
  if (Date.parse(page.asOf) - Date.parse(asOf) <= HOME_CURSOR_LIFETIME_MINUTES * 60_000)
    return page;
  throw new ApiError(
    'cursor_expired',
    `cursor of feed=home lasts ${HOME_CURSOR_LIFETIME_MINUTES} minutes, got one from ${asOf}`,
  );
}

/** Lists the ranking window by score as of the scroll's first page, then older posts by time. */
export const listHomePosts: PostList<{ origin: ScrollOrigin | null }> = async (pool, request) => {
  const { origin, after, viewerId, limit } = request;
  if (origin !== null && after?.rank === undefined) {
    return assertUnexpired(
      origin,
      await listUnrankedPosts(pool, { asOf: origin.asOf, ...request }),
    );
  }
  const rankedPage =
    origin === null
      ? await listFirstRankedPosts(pool, { viewerId, limit, after })
      : assertUnexpired(
          origin,
          await listLaterRankedPosts(pool, { viewerId, limit, after, ...origin }),
        );
  if (rankedPage.hasMore) return rankedPage;

  const { asOf } = origin ?? rankedPage;
  const remainingCount = limit - rankedPage.itemCount;
  const olderPage = await listUnrankedPosts(pool, {
    viewerId,
    limit: remainingCount,
    asOf,
    after: null,
  });
  return {
    ...rankedPage,
    itemsJson: [rankedPage.itemsJson, olderPage.itemsJson].filter(Boolean).join(','),
    itemCount: rankedPage.itemCount + olderPage.itemCount,
    lastPosition: olderPage.lastPosition ?? rankedPage.lastPosition,
    hasMore: olderPage.hasMore,
  };
};

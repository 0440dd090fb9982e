import type { EventState, FeedName, PostCategory } from '@quadwire/contract';
import { hashKey } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';

import type { ListEndpoint } from '../../api/services/feed.service';

export type FeedListKey = FeedName | EventState;
export type ListKey = FeedListKey | 'mine' | 'bookmarks' | 'today' | 'search';

/** A list's key in the store, and its endpoint. The params of `search` and `today` vary. */
export interface ListSource extends ListEndpoint {
  key: ListKey;
}

function createFeedSource(feed: FeedName, eventState?: EventState): ListSource {
  return { key: eventState ?? feed, path: '/posts', params: { feed, eventState } };
}

export const feedSources: Record<FeedListKey, ListSource> = {
  home: createFeedSource('home'),
  news: createFeedSource('news'),
  event: createFeedSource('event'),
  extra: createFeedSource('extra'),
  upcoming: createFeedSource('event', 'upcoming'),
  ongoing: createFeedSource('event', 'ongoing'),
  past: createFeedSource('event', 'past'),
};

export const myPostsSource: ListSource = { key: 'mine', path: '/me/posts' };
export const bookmarksSource: ListSource = { key: 'bookmarks', path: '/me/bookmarks' };

export function createSearchSource(query: string, category: PostCategory | undefined): ListSource {
  return { key: 'search', path: '/search', params: { q: query, category } };
}

/** Selects the events of the local day that starts at `dayStartMs`. */
export function createTodaySource(dayStartMs: number): ListSource {
  const from = new Date(dayStartMs).toISOString();
  const to = addDays(dayStartMs, 1).toISOString();
  return { key: 'today', path: '/events', params: { from, to } };
}

export function hasSameParams(source: ListSource, otherSource: ListSource): boolean {
  return hashKey([source.params]) === hashKey([otherSource.params]);
}

import type { EventState, FeedName, PostCategory } from '@quadwire/contract';
import { addDays } from 'date-fns/addDays';

export type FeedListKey = FeedName | EventState;
export type ListKey = FeedListKey | 'mine' | 'bookmarks' | 'today' | 'search';

/** Where a list is stored, and the URL of its pages. `search` and `today` have varying URLs. */
export interface ListSource<Key extends ListKey = ListKey> {
  key: Key;
  url: string;
}

export const feedSources: Record<FeedListKey, ListSource<FeedListKey>> = {
  home: { key: 'home', url: '/posts?feed=home' },
  news: { key: 'news', url: '/posts?feed=news' },
  event: { key: 'event', url: '/posts?feed=event' },
  extra: { key: 'extra', url: '/posts?feed=extra' },
  upcoming: { key: 'upcoming', url: '/posts?feed=event&eventState=upcoming' },
  ongoing: { key: 'ongoing', url: '/posts?feed=event&eventState=ongoing' },
  past: { key: 'past', url: '/posts?feed=event&eventState=past' },
};

export const myPostsSource: ListSource = { key: 'mine', url: '/me/posts' };
export const bookmarksSource: ListSource = { key: 'bookmarks', url: '/me/bookmarks' };

export function createSearchSource(query: string, category: PostCategory | undefined): ListSource {
  const params = new URLSearchParams({ q: query, ...(category && { category }) });
  return { key: 'search', url: `/search?${params}` };
}

/** Selects the events of the local day that starts at `dayStartMs`. */
export function createTodaySource(dayStartMs: number): ListSource {
  const from = new Date(dayStartMs).toISOString();
  const to = addDays(dayStartMs, 1).toISOString();
  return { key: 'today', url: `/events?${new URLSearchParams({ from, to })}` };
}

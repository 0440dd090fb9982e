import { getEventState, type EventState, type FeedName, type PostStub } from '@quadwire/contract';

import { defineListSource, type ListSource } from '../listSource';
import { compareNewestFirst } from '../postOrders';

export type FeedListKey = FeedName | EventState;

function matchesFeed(key: FeedListKey, post: Omit<PostStub, 'authorId'>, nowMs: number): boolean {
  if (key === 'home' || key === post.category) return true;
  const { eventStart, eventEnd } = post;
  return eventStart !== null && key === getEventState({ eventStart, eventEnd }, nowMs);
}

function createFeedSource(feed: FeedName, eventState?: EventState): ListSource {
  const key = eventState ?? feed;
  return defineListSource(key, () => ({
    path: '/posts',
    params: { feed, eventState },
    includesPost: (post, { nowMs }) => matchesFeed(key, post, nowMs),
    announcesPost: (post, nowMs) => matchesFeed(key, post, nowMs),
    order: feed === 'home' ? 'ranked' : compareNewestFirst,
  }))();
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

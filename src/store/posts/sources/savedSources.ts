import type { ListSource } from '../listSource';
import { agendaSources } from './agendaSources';
import { feedSources } from './feedSources';
import { bookmarksSource, myPostsSource } from './memberSources';
import { noticeSource } from './noticeSource';

const savedSources = [
  ...Object.values(feedSources),
  ...Object.values(agendaSources),
  myPostsSource,
  bookmarksSource,
  noticeSource,
];

/** Returns undefined unless the list with this key is saved on the device. */
export function findSavedSource(key: string): ListSource | undefined {
  return savedSources.find((source) => source.key === key);
}

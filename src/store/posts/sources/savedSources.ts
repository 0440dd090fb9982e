import { parseListKey, type ListSource, type ListSourceFactory } from '../listSource';
import { feedSources } from './feedSources';
import { bookmarksSource, myPostsSource } from './memberSources';
import { createTodaySource } from './todaySource';

// The lists that are saved on the device. Of a factory's lists, the one loaded last is kept.
const savedSources = [...Object.values(feedSources), myPostsSource, bookmarksSource];
const savedFactories: ListSourceFactory[] = [createTodaySource];

const factoriesByName = new Map<string, (...args: never) => ListSource>([
  ...savedSources.map((source) => [source.name, () => source] as const),
  ...savedFactories.map((factory) => [factory.listName, factory] as const),
]);

export function isSavedSource({ name }: ListSource): boolean {
  return factoriesByName.has(name);
}

/** Returns undefined if no saved source has the name in `key`. */
export function restoreSource(key: string): ListSource | undefined {
  const { name, args } = parseListKey(key);
  return factoriesByName.get(name)?.(...(args as never));
}

import { createUserStore } from './persistedStore';

const maxRecentSearchCount = 8;

export const useRecentSearchStore = createUserStore<{ queries: string[] }>({
  name: 'recentSearches',
  version: 1,
  retention: 'session',
  initialState: { queries: [] },
});

function listOtherQueries(query: string): string[] {
  const { queries } = useRecentSearchStore.getState();
  return queries.filter((otherQuery) => otherQuery.toLowerCase() !== query.toLowerCase());
}

export function addRecentSearch(query: string): void {
  if (query === '') return;
  const queries = [query, ...listOtherQueries(query)].slice(0, maxRecentSearchCount);
  useRecentSearchStore.setState({ queries });
}

export function removeRecentSearch(query: string): void {
  useRecentSearchStore.setState({ queries: listOtherQueries(query) });
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ queries: [] });
}

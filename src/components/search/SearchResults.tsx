import type { PostCategory } from '@quadwire/contract';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchMatchContext } from '../../hooks/feed/usePostRowText';
import { useStoredList } from '../../hooks/feed/useStoredList';
import { createSearchSource } from '../../store/posts/sources/searchSource';
import { addRecentSearch } from '../../store/recentSearchStore';
import { EmptyState } from '../common';
import { ListFilter } from '../feed/ListFilter';
import { PostList } from '../feed/PostList';
import { SearchResultsHeader } from './SearchResultsHeader';

export function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<PostCategory>();
  const source = useMemo(() => createSearchSource(query, category ?? ''), [query, category]);
  const saveQuery = useCallback(() => addRecentSearch(query), [query]);
  const metadata = useStoredList(source)?.metadata;
  const hasAuthors = Boolean(metadata?.authors.length);

  return (
    <SearchMatchContext value={metadata?.matches}>
      <ListFilter
        label={t('feed.search.categoryFilter')}
        options={[
          { value: 'news', label: t('common.tabs.News') },
          { value: 'event', label: t('common.tabs.Events') },
          { value: 'extra', label: t('common.tabs.Extra') },
        ]}
        value={category}
        onChange={setCategory}
      />
      <PostList
        source={source}
        onOpenPost={saveQuery}
        header={metadata && <SearchResultsHeader metadata={metadata} onOpenAuthor={saveQuery} />}
        emptyState={
          <EmptyState
            icon={MagnifyingGlassIcon}
            title={t(hasAuthors ? 'feed.search.noPostsTitle' : 'feed.search.emptyTitle', { query })}
            description={t(
              hasAuthors ? 'feed.search.noPostsDescription' : 'feed.search.emptyDescription',
            )}
            action={
              category && {
                label: t('feed.search.searchAll'),
                onPress: () => setCategory(undefined),
              }
            }
          />
        }
      />
    </SearchMatchContext>
  );
}

import type { PostCategory } from '@quadwire/contract';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createSearchSource } from '../../store/posts/sources/searchSource';
import { addRecentSearch } from '../../store/recentSearchStore';
import { EmptyState } from '../common';
import { ListFilter } from '../feed/ListFilter';
import { PostList } from '../feed/PostList';

export function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<PostCategory>();
  const source = useMemo(() => createSearchSource(query, category ?? ''), [query, category]);
  const saveQuery = useCallback(() => addRecentSearch(query), [query]);

  return (
    <>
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
        emptyState={
          <EmptyState
            icon={MagnifyingGlassIcon}
            title={t('feed.search.emptyTitle', { query })}
            description={t('feed.search.emptyDescription')}
            action={
              category && {
                label: t('feed.search.searchAll'),
                onPress: () => setCategory(undefined),
              }
            }
          />
        }
      />
    </>
  );
}

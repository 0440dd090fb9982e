import type { Post } from '@quadwire/contract';
import { createContext, use, useMemo } from 'react';

import type { SearchMatches } from '../../store/posts/sources/searchSource';
import { buildRowText, type PostRowText } from '../../utils/postExcerpt';

/** Provided around a list of search results. */
export const SearchMatchContext = createContext<SearchMatches | undefined>(undefined);

export function usePostRowText(post: Post): PostRowText {
  const match = use(SearchMatchContext)?.[post.id];
  // The indexes no longer apply once the post has been edited.
  const currentMatch = match?.version === post.version ? match : undefined;
  return useMemo(() => buildRowText(post, currentMatch), [post, currentMatch]);
}

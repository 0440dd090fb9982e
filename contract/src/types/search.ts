import type { FeedPage } from './post';
import type { Author } from './user';

/** `GET /search` */
export interface SearchPage extends FeedPage {
  /** Matching authors, verified ones first. Empty on later pages and within a category. */
  authors: Author[];
  /** The near spelling that these results match, if nothing matched the query itself. */
  correctedQuery: string | null;
  /**
   * By post id, the indexes of the words that matched. Words are separated by spaces, tabs and line
   * breaks, and counted through the title, the body and the location.
   */
  matchedWordIndexes: Record<string, number[]>;
}

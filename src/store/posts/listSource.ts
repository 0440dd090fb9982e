import type { Post, PostStub } from '@quadwire/contract';

import type { ListEndpoint, PostPage } from '../../api/services/feed.service';

export const defaultSavedLength = 100;

/** What membership depends on, apart from the post. */
interface ListContext {
  viewerId: string | undefined;
  nowMs: number;
}

export type PostComparator = (post: Post, otherPost: Post) => number;

interface ListDefinition<Metadata> extends ListEndpoint {
  /** The server's filter. The store itself leaves out posts that are not listed. */
  includesPost: (post: Post, context: ListContext) => boolean;
  /** True if the list also shows hidden posts. */
  includesUnlistedPosts?: boolean;
  /**
   * A comparator that equals the server's order, if the posts' fields define it. Otherwise a post
   * that enters the list goes first (`lastAdded`), or the list is reloaded (`ranked`).
   */
  order: PostComparator | 'lastAdded' | 'ranked';
  /** Makes the list offer other members' new posts that match, where it would insert them. */
  announcesPost?: (post: PostStub, nowMs: number) => boolean;
  /** How many posts a refresh loads at least, if that is more than one page. */
  preloadLength?: number;
  /** How many posts of a saved list are saved, if not `defaultSavedLength`. */
  maxSavedLength?: number;
  /** Collects what pages hold besides posts. `metadata` is undefined for the first page. */
  reduceMetadata?(page: PostPage, metadata: Metadata | undefined): Metadata;
}

export interface ListSource<Metadata = unknown> extends ListDefinition<Metadata> {
  name: string;
  /** The name and the arguments. It identifies the list in the store and on the device. */
  key: string;
}

/** Declares a kind of list. `name` is unique in the app, and each set of arguments is one list. */
export function defineListSource<Args extends string[], Metadata = unknown>(
  name: string,
  createDefinition: (...args: Args) => ListDefinition<Metadata>,
): (...args: Args) => ListSource<Metadata> {
  return (...args) => {
    const key = args.length === 0 ? name : `${name}:${JSON.stringify(args)}`;
    return { ...createDefinition(...args), name, key };
  };
}

export function getListName(key: string): string {
  return key.split(':', 1)[0]!;
}

import type { FeedPage, PageQuery } from '@quadwire/contract';
import type { FastifyReply } from 'fastify';

import { createCursorCodec } from '../../infrastructure/http/cursor';
import type { Services } from '../../infrastructure/services';
import type { ListPosition, PostList, PostPage } from './post-page';

/** The moment of a scroll's first page. */
export type ScrollOrigin = Pick<PostPage, 'asOf' | 'snapshot'>;

interface ListCursor {
  origin: ScrollOrigin;
  after: ListPosition | null;
}

export function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}

/** Responds with one page of `listPosts`. Cursors are valid for `listName`, filter and viewer. */
export async function sendPostPage<Query extends PageQuery>(
  { config, pool }: Services,
  reply: FastifyReply,
  listName: string,
  query: Query,
  listPosts: PostList<Query & { origin: ScrollOrigin | null }>,
): Promise<FastifyReply> {
  const viewerId = reply.request.viewer.id;
  const { cursor, limit, ...filter } = query;
  const scope = [listName, viewerId, JSON.stringify(filter)];
  const codec = createCursorCodec<ListCursor>(config.authSecret, scope);
  const { origin = null, after = null } = codec.decodeCursor(cursor) ?? {};

  const page = await listPosts(pool, { viewerId, origin, after, ...query });
  const { asOf, snapshot } = origin ?? page;
  const fields: Omit<FeedPage, 'items'> = {
    ...page.extraFields,
    nextCursor: page.hasMore
      ? codec.encodeCursor({ origin: { asOf, snapshot }, after: page.lastPosition })
      : null,
    asOf,
  };
  return sendJsonText(reply, `{"items":[${page.itemsJson}],${JSON.stringify(fields).slice(1)}`);
}

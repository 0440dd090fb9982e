import { noticeRemovalSchema, noticeSchema, pageQuerySchema } from '@quadwire/contract';

import type { Server } from '../../infrastructure/http/server';
import { idParamsSchema } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import { buildNewestFirstSql } from '../feed/chronological-lists';
import { sendPostPage } from '../feed/page-response';
import { preparePostList } from '../feed/post-page';
import { IS_LISTED_SQL } from '../posts/post-sql';
import { publishNotice, removeNotice } from './change-notice';
import { getNoticeAudience } from './notice-audience';
import { buildCurrentNoticeSql } from './notice-sql';

const listNoticePosts = preparePostList(
  'list-notice-posts',
  buildNewestFirstSql(`id = ${buildCurrentNoticeSql('post_id')} and ${IS_LISTED_SQL}`),
);

export function registerNoticeRoutes(server: Server, services: Services): void {
  server.get(
    '/notice/posts',
    {
      schema: { summary: "List the campus notice's post, if any", querystring: pageQuerySchema },
      config: { success: [200, 'FeedPage'] },
    },
    ({ query }, reply) => sendPostPage(services, reply, 'notice', query, listNoticePosts),
  );

  server.get(
    '/moderation/posts/:id/notice-audience',
    {
      schema: { summary: 'Count the members whom a notice would notify', params: idParamsSchema },
      config: { access: 'moderator', success: [200, 'NoticeAudience'] },
    },
    ({ viewer, params }) => getNoticeAudience(services.pool, viewer, params.id),
  );

  server.put(
    '/moderation/notice',
    {
      schema: { summary: 'Make a post the campus notice', body: noticeSchema },
      config: { access: 'moderator', success: [204] },
    },
    async ({ viewer, body }, reply) => {
      await publishNotice(services, viewer, body);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/moderation/notice',
    {
      schema: { summary: 'End the campus notice', querystring: noticeRemovalSchema },
      config: { access: 'moderator', success: [204] },
    },
    async ({ viewer, query }, reply) => {
      await removeNotice(services.database, viewer.id, query.postId);
      return reply.code(204).send();
    },
  );
}

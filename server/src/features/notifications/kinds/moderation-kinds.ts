import { IS_ACTIVE_MODERATOR_SQL, IS_MEMBER_SQL } from '../../users/user-sql';
import type { KindDefinitions } from './kind-definition';

export const MODERATION_KINDS: KindDefinitions<
  | 'campus_notice'
  | 'report_received'
  | 'post_hidden'
  | 'posts_hidden'
  | 'post_restored'
  | 'name_reset'
  | 'account_verified'
> = {
  campus_notice: {
    audienceSql: IS_MEMBER_SQL,
    isCurrentSql: 'posts.id in (select post_id from campus_notice where expires_at > now())',
    buildPush: (_content, { postTitle }) => ({ title: 'Campus notice', body: postTitle }),
  },
  report_received: {
    audienceSql: IS_ACTIVE_MODERATOR_SQL,
    isCurrentSql: 'posts.report_count > 0',
    isPushOnly: true,
    shouldIgnoreBlocks: true,
    buildPush: (_content, { postTitle }) => ({ title: 'A post was reported', body: postTitle }),
  },
  post_hidden: {
    isCurrentSql: `posts.status = 'hidden'`,
    collapseGroup: 'post_status',
    buildPush: ({ isAutomatic }, { postTitle }) => ({
      title: isAutomatic ? 'Your post is hidden until it is reviewed' : 'Your post was hidden',
      body: postTitle,
    }),
  },
  posts_hidden: {
    buildPush: () => ({ body: 'Your account is suspended and your posts are hidden' }),
  },
  post_restored: {
    isCurrentSql: `posts.status = 'visible'`,
    collapseGroup: 'post_status',
    buildPush: (_content, { postTitle }) => ({
      title: 'Your post is visible again',
      body: postTitle,
    }),
  },
  name_reset: {
    buildPush: () => ({ body: 'A moderator reset your name. Choose a different one in Profile.' }),
  },
  account_verified: { buildPush: () => ({ body: 'Your account is now verified' }) },
};

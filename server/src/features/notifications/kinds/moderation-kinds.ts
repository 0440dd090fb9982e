import type { KindDefinitions } from './kind-definition';

/** Leaves out incomplete and deleted accounts, and authors that have no address to sign in with. */
export const IS_MEMBER_SQL = `users.display_name is not null and users.email like '%@%'`;

export const MODERATION_KINDS: KindDefinitions<
  | 'campus_notice'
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

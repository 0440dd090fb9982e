import { EVENT_INPUT, NEWS_INPUT } from '../support/publishing';

/** The order of the expected statuses in each row. */
export const ROLES = ['anonymous', 'member', 'suspended', 'author', 'suspendedAuthor', 'moderator'];

export const POST_STATUSES = ['visible', 'hidden', 'deleted'];

const allowAnyone = (status) => Array(ROLES.length).fill(status);
const allowMembers = (status) => [401, status, status, status, status, status];
const allowContributors = (status) => [401, status, 403, status, 403, status];
const allowModerators = (status) => [401, 403, 403, 403, 403, status];
const ignorePostStatus = (row) => ({ visible: row, hidden: row, deleted: row });

const READ_POST = {
  visible: allowMembers(200),
  hidden: [401, 404, 404, 200, 200, 200],
  deleted: allowMembers(404),
};
const EDIT_POST = {
  visible: [401, 403, 403, 200, 403, 403],
  hidden: [401, 404, 403, 200, 403, 403],
  deleted: allowContributors(404),
};
const LIKE_POST = {
  visible: allowContributors(200),
  hidden: [401, 404, 403, 200, 403, 200],
  deleted: allowContributors(404),
};
const BOOKMARK_POST = {
  visible: allowMembers(204),
  hidden: [401, 404, 404, 204, 204, 204],
  deleted: allowMembers(404),
};
const DECIDE_POST = {
  visible: allowModerators(200),
  hidden: allowModerators(200),
  deleted: allowModerators(404),
};

/** `statuses` is one row, or one row for each status of the post that the route names. */
export const PERMISSION_TABLE = {
  'GET /': { statuses: allowAnyone(200) },
  'GET /rules': { statuses: allowAnyone(200) },
  'GET /privacy': { statuses: allowAnyone(200) },
  'GET /delete-account': { statuses: allowAnyone(200) },
  'GET /assets/{name}': { statuses: allowAnyone(404) },
  'GET /.well-known/apple-app-site-association': { statuses: allowAnyone(404) },
  'GET /.well-known/assetlinks.json': { statuses: allowAnyone(404) },
  'GET /health': { statuses: allowAnyone(200) },
  'GET /config': { statuses: allowAnyone(200) },
  'GET /openapi.json': { statuses: allowAnyone(200) },
  'GET /p/{id}': {
    statuses: ignorePostStatus(allowAnyone(200)),
  },
  'POST /auth/code': { body: {}, statuses: allowAnyone(400) },
  'POST /auth/verify': { body: {}, statuses: allowAnyone(400) },

  'DELETE /auth/session': { statuses: allowMembers(204) },
  'GET /me': { statuses: allowMembers(200) },
  'PUT /me': { body: { displayName: 'A New Name' }, statuses: allowContributors(200) },
  'DELETE /me': { statuses: allowMembers(204) },
  'GET /me/export': { statuses: allowMembers(200) },
  'GET /me/export.zip': { statuses: allowMembers(200) },
  'PUT /me/push-token': { body: { token: 'abc123', platform: 'ios' }, statuses: allowMembers(204) },
  'GET /me/notifications': { statuses: allowMembers(200) },
  'PUT /me/notifications/read': { body: { newestId: '1' }, statuses: allowMembers(204) },
  'GET /me/blocks': { statuses: allowMembers(200) },
  'PUT /me/blocks/{userId}': { statuses: allowMembers(204) },
  'DELETE /me/blocks/{userId}': { statuses: allowMembers(204) },
  'GET /me/posts': { statuses: allowMembers(200) },
  'GET /me/bookmarks': { statuses: allowMembers(200) },
  'GET /notice/posts': { statuses: allowMembers(200) },
  'GET /members/{id}': { statuses: allowMembers(200) },
  'GET /members/{id}/posts': { statuses: allowMembers(200) },

  'GET /posts': { statuses: allowMembers(200) },
  'GET /posts/recent': { query: '?since=2020-01-01T00:00Z', statuses: allowMembers(200) },
  'POST /posts/changes': { body: { posts: [] }, statuses: allowMembers(200) },
  'GET /events': {
    query: '?from=2030-01-01T00:00Z&to=2030-01-02T00:00Z',
    statuses: allowMembers(200),
  },
  'GET /search': { query: '?q=library', statuses: allowMembers(200) },
  'POST /posts': { body: NEWS_INPUT, statuses: allowContributors(201) },
  'POST /media': { isUpload: true, statuses: allowContributors(201) },

  'GET /posts/{id}': { statuses: READ_POST },
  'GET /media/{id}': { statuses: READ_POST },
  'PATCH /posts/{id}': {
    body: { title: 'A corrected title' },
    statuses: EDIT_POST,
  },
  'PUT /posts/{id}/cancellation': { postInput: EVENT_INPUT, statuses: EDIT_POST },
  'DELETE /posts/{id}/cancellation': { postInput: EVENT_INPUT, statuses: EDIT_POST },
  'DELETE /posts/{id}': {
    statuses: {
      visible: [401, 403, 403, 204, 204, 403],
      hidden: [401, 404, 404, 204, 204, 403],
      deleted: allowMembers(404),
    },
  },
  'PUT /posts/{id}/like': { statuses: LIKE_POST },
  'DELETE /posts/{id}/like': { statuses: LIKE_POST },
  'PUT /posts/{id}/attendance': { postInput: EVENT_INPUT, statuses: READ_POST },
  'DELETE /posts/{id}/attendance': { postInput: EVENT_INPUT, statuses: READ_POST },
  'PUT /posts/{id}/bookmark': { statuses: BOOKMARK_POST },
  'DELETE /posts/{id}/bookmark': { statuses: ignorePostStatus(allowMembers(204)) },
  'POST /posts/{id}/report': {
    body: { reason: 'spam' },
    statuses: {
      visible: [401, 204, 403, 403, 403, 204],
      hidden: [401, 404, 403, 403, 403, 204],
      deleted: allowContributors(404),
    },
  },

  'GET /moderation/posts/{id}': { statuses: DECIDE_POST },
  'POST /moderation/posts/{id}/hide': { statuses: DECIDE_POST },
  'POST /moderation/posts/{id}/restore': { statuses: DECIDE_POST },
  'POST /moderation/posts/{id}/dismiss': { statuses: DECIDE_POST },
  'GET /moderation/reports': { statuses: allowModerators(200) },
  'GET /moderation/hidden': { statuses: allowModerators(200) },
  'GET /moderation/deleted': { statuses: allowModerators(200) },
  'GET /moderation/log': { statuses: allowModerators(200) },
  'GET /moderation/summary': { statuses: allowModerators(200) },
  'GET /moderation/members/{id}': { statuses: allowModerators(200) },
  'POST /moderation/members/{id}/reset-name': { statuses: allowModerators(200) },
  'PUT /moderation/members/{id}/suspension': {
    body: { durationDays: 1, reason: 'Spam' },
    statuses: allowModerators(200),
  },
  'DELETE /moderation/members/{id}/suspension': { statuses: allowModerators(200) },
  'GET /moderation/members/{id}/similar-names': { statuses: allowModerators(200) },
  'PUT /moderation/members/{id}/verification': { statuses: allowModerators(204) },
  'DELETE /moderation/members/{id}/verification': { statuses: allowModerators(204) },
  'GET /moderation/posts/{id}/notice-audience': { statuses: DECIDE_POST },
  'PUT /moderation/notice': {
    createBody: (post) => ({ postId: post.id, durationHours: 1 }),
    statuses: {
      visible: allowModerators(204),
      hidden: allowModerators(409),
      deleted: allowModerators(404),
    },
  },
  'DELETE /moderation/notice': { statuses: allowModerators(204) },
};

import { pruneLikeDeltasJob } from '../../../server/src/features/feed/jobs';
import { pruneChangeLogJob } from '../../../server/src/features/sync/jobs';
import { insertPost } from '../../../server/test/support/factories';
import { NEWS_INPUT } from '../../../server/test/support/publishing';
import { apiClient } from '../../../src/api/client';
import {
  addPublishedPost,
  refreshPost,
  removeAuthorPosts,
  removePost,
  updateAuthor,
  upsertPosts,
} from '../../../src/store/posts';
import { loadNextPage, refreshList, reloadList } from '../../../src/store/posts/listLoading';
import { attendanceToggle, bookmarkToggle, likeToggle } from '../../../src/store/posts/postToggles';
import { pollServer } from '../../../src/store/sync/poll';

const pickItem = (items, choice) => items[choice % items.length];
const getTimeInMinutes = (minutes) => new Date(Date.now() + minutes * 60_000 + 500).toISOString();
const pickMethod = (choice) => pickItem(['PUT', 'PUT', 'DELETE'], choice);

/** Half are events, which start or end within the time that a run covers. */
export function pickCategoryFields(choice) {
  const category = pickItem(['news', 'event', 'extra', 'event'], choice);
  if (category !== 'event') return { category, eventStart: null, eventEnd: null };
  const startMinutes = pickItem([-30, -5, 3, 15, 200], choice);
  const [eventStart, eventEnd] = [startMinutes, startMinutes + 10].map(getTimeInMinutes);
  return { category, eventStart, eventEnd };
}

/** What others do, and the reader on another phone. The server may reject any of it. */
export const serverOperations = {
  async publishPost({ server, members, posts }, _post, choice) {
    const author = pickItem(members, choice);
    const input = { ...NEWS_INPUT, ...pickCategoryFields(choice) };
    const response = await server.sendRequest(author, 'POST', '/posts', input);
    if (response.status === 201) posts.push({ id: response.body.id, author });
    return response;
  },
  async importBackdatedPost({ server, moderator: author, posts }, _post, choice) {
    const columns = { ...pickCategoryFields(choice), createdAt: getTimeInMinutes(-1 - choice) };
    posts.push({ id: (await insertPost(server, author, columns)).id, author });
    return { status: 201 };
  },
  editPost: ({ server }, { id, author }, choice) =>
    server.sendRequest(author, 'PATCH', `/posts/${id}`, {
      title: `Title ${choice}`,
      ...pickCategoryFields(choice),
    }),
  deletePost: ({ server }, { id, author }) => server.sendRequest(author, 'DELETE', `/posts/${id}`),
  hidePost: ({ server, moderator }, { id }) =>
    server.sendRequest(moderator, 'POST', `/moderation/posts/${id}/hide`, {}),
  restorePost: ({ server, moderator }, { id }) =>
    server.sendRequest(moderator, 'POST', `/moderation/posts/${id}/restore`, {}),
  setLike: ({ server, members, moderator }, { id }, choice) =>
    server.sendRequest(
      pickItem([...members, moderator], choice),
      pickMethod(choice),
      `/posts/${id}/like`,
    ),
  setBookmark: ({ server, reader }, { id }, choice) =>
    server.sendRequest(reader, pickMethod(choice), `/posts/${id}/bookmark`),
  setAttendance: ({ server, members }, { id }, choice) =>
    server.sendRequest(members[choice % 2], pickMethod(choice), `/posts/${id}/attendance`),
  setCancellation: ({ server }, { id, author }, choice) =>
    server.sendRequest(author, pickMethod(choice), `/posts/${id}/cancellation`, {}),
  setBlock: ({ server, reader }, { author }, choice) =>
    server.sendRequest(reader, pickItem(['PUT', 'DELETE'], choice), `/me/blocks/${author.id}`),
  renameAuthor: ({ server }, { author }, choice) =>
    server.sendRequest(author, 'PUT', '/me', { displayName: `Name ${choice}` }),
  deleteAccount: ({ server, members }) => server.sendRequest(members.at(-1), 'DELETE', '/me'),
  async advanceClock({ server, database }, _post, choice) {
    await database.advanceClock(60 * pickItem([2, 6, 12, 480], choice));
    for (const job of [pruneChangeLogJob, pruneLikeDeltasJob]) await job.run(server.services);
    return { status: 200 };
  },
};

/** What the app does. Each only starts its requests. */
export const appOperations = {
  startPoll(scenario) {
    scenario.pollController?.abort();
    scenario.pollController = new AbortController();
    return pollServer(scenario.pollController.signal);
  },
  refreshList: ({ sources }, _post, choice) =>
    refreshList(pickItem(sources, choice), () => choice % 5 > 0),
  reloadList: ({ sources }, _post, choice) => reloadList(pickItem(sources, choice).key),
  loadNextPage: ({ sources }, _post, choice) => loadNextPage(pickItem(sources, choice).key),
  refreshPost: (_scenario, { id }) => refreshPost(id),
  toggleLike: (_scenario, { id }) => likeToggle.toggleValue(id),
  toggleBookmark: (_scenario, { id }) => bookmarkToggle.toggleValue(id),
  toggleAttendance: (_scenario, { id }) => attendanceToggle.toggleValue(id),
  async publishOwnPost(_scenario, _post, choice) {
    const input = { ...NEWS_INPUT, ...pickCategoryFields(choice) };
    addPublishedPost((await apiClient.post('/posts', input)).data);
  },
  async deleteOwnPost(_scenario, { id }) {
    await apiClient.delete(`/posts/${id}`);
    removePost(id);
  },
  async moderatePost(_scenario, { id }, choice) {
    const decision = pickItem(['hide', 'restore'], choice);
    upsertPosts([(await apiClient.post(`/moderation/posts/${id}/${decision}`, {})).data]);
  },
  async renameReader({ reader }, _post, choice) {
    const { displayName } = (await apiClient.put('/me', { displayName: `Reader ${choice}` })).data;
    updateAuthor({ id: reader.id, displayName });
  },
  async editOwnPost(_scenario, { id }, choice) {
    upsertPosts([(await apiClient.patch(`/posts/${id}`, pickCategoryFields(choice))).data]);
  },
  async blockAuthor(_scenario, { author }) {
    await apiClient.put(`/me/blocks/${author.id}`);
    removeAuthorPosts(author.id);
  },
};

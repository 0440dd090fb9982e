import { fetchPage } from '../feed/list-helpers';

export const NO_CHANGES = {
  posts: [],
  engagements: [],
  authors: [],
  removedPostIds: [],
  addedPostIds: [],
};

/** Takes a first position, and returns a function that polls from the latest one. */
export async function startPolling(testServer, member) {
  let { position } = await fetchPage(testServer, member, '/posts/recent');
  return async (query = {}) => {
    const response = await fetchPage(testServer, member, '/posts/recent', { position, ...query });
    position = response.position;
    return response;
  };
}

export async function updateRow({ database }, table, { id }, columns) {
  await database.updateTable(table).set(columns).where('id', '=', id).execute();
}

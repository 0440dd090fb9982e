import { createMember, createMembers, insertPost } from '../support/factories';

/** Creates a post with its author and a moderator, and requests bound to them. */
export async function createModerationCase(testServer) {
  const author = await createMember(testServer, { displayName: 'Essay Helper' });
  const moderator = await createMember(testServer, { displayName: 'Morgan', isModerator: true });
  const post = await insertPost(testServer, author);
  const sendReport = (member, body = { reason: 'spam' }) =>
    testServer.sendRequest(member, 'POST', `/posts/${post.id}/report`, body);
  const getAsModerator = async (url) => (await testServer.sendRequest(moderator, 'GET', url)).body;

  return {
    author,
    moderator,
    post,
    sendReport,
    getAsModerator,
    sendReports: async (reportCount) =>
      Promise.all(
        (await createMembers(testServer, reportCount)).map((member) => sendReport(member)),
      ),
    sendDecision: (decision, body = undefined, member = moderator) =>
      testServer.sendRequest(member, 'POST', `/moderation/posts/${post.id}/${decision}`, body),
    sendAsAuthor: (method, body = undefined) =>
      testServer.sendRequest(author, method, `/posts/${post.id}`, body),
    async findQueueItem(queueName) {
      const { items } = await getAsModerator(`/moderation/${queueName}?limit=50`);
      return items.find((item) => (item.post?.id ?? item.postId) === post.id);
    },
    async getStoredState() {
      const { rows } = await testServer.services.pool.query(
        `select status, report_count as "reportCount",
           array(select status from reports where post_id = $1) as "reportStatuses",
           array(select type from moderation_actions where post_id = $1 order by id) as "actionTypes"
         from posts where id = $1`,
        [post.id],
      );
      return rows[0];
    },
  };
}

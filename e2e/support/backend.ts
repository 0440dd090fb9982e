import { subHours } from 'date-fns';

import { createFakePushSender } from '../../dev/fakes/server/push-sender';
import { renderIllustration } from '../../dev/seed/illustrations';
import { loadSeed } from '../../dev/seed/load-seed';
import { signInTestLogins } from '../../dev/test/test-login-sessions';
import { startToolsServer } from '../../dev/tools-server';
import { storeImage } from '../../server/src/features/media/store-image';
import { createMember, createMembers, insertPost } from '../../server/test/support/factories';
import { startTestServer } from '../../server/test/support/test-server';

export type Backend = Awaited<ReturnType<typeof startTestBackend>>;
export type Member = Awaited<ReturnType<typeof createMember>>;

/** Starts the real server on a new database, with the mail server and the push fake. */
export async function startTestBackend(appUrl: string, serverOptions = {}) {
  const pushSender = createFakePushSender();
  const testServer = await startTestServer({ ...serverOptions, pushSender });
  const { database, mailServer, sendRequest, services } = testServer;
  const appPort = Number(new URL(appUrl).port);
  const toolsServer = await startToolsServer({ mailServer, pushSender, appPort, port: 0 });

  return {
    ...testServer,
    pushSender,
    appUrl,
    toolsUrl: toolsServer.url,

    createMember: (columns = {}) => createMember(testServer, columns),
    createModerator: (columns = {}) => createMember(testServer, { ...columns, isModerator: true }),

    /** Inserts a post. `image` names a file in dev/seed/images; other keys are post columns. */
    async createPost(author: Member, { ageHours = 0, likeCount = 0, image = '', ...columns } = {}) {
      const post = await insertPost(testServer, author, {
        createdAt: subHours(new Date(), ageHours),
        ...(image && (await storeImage(services, author.id, await renderIllustration(image)))),
        ...columns,
      });
      for (const liker of await createMembers(testServer, likeCount)) {
        await sendRequest(liker, 'PUT', `/posts/${post.id}/like`);
      }
      return { ...post, likeCount };
    },

    /** Loads the development seed and returns its two test logins. */
    async loadSeed() {
      await loadSeed(testServer);
      return signInTestLogins(database);
    },

    async close() {
      await toolsServer.close();
      await testServer.close();
    },
  };
}

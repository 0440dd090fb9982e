import { fastify } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { setUpSources } from '../../server/test/sources/support';
import { importSampleSources } from '../sources/import-samples';
import { registerSampleSourceRoutes } from '../sources/routes';

const context = setUpSources();

async function importFromNewPort() {
  const server = fastify();
  onTestFinished(() => server.close());
  registerSampleSourceRoutes(server);
  const { services, database } = context.testServer;
  await importSampleSources(services, await server.listen({ host: '127.0.0.1', port: 0 }));
  return database.selectFrom('posts').selectAll().orderBy('title').execute();
}

test('the sample feed and calendar are imported, and a restart duplicates nothing', async () => {
  const posts = await importFromNewPort();
  expect(posts.filter(({ category }) => category === 'news')).toHaveLength(3);
  expect(posts.filter(({ imagePath }) => imagePath)).toHaveLength(2);
  expect(posts).toContainEqual(
    expect.objectContaining({ title: 'Farmers’ market', isAllDay: true }),
  );
  expect(await importFromNewPort()).toEqual(posts);
});

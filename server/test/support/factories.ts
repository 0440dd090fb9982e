import { randomUUID } from 'node:crypto';

import { createSession } from '../../src/features/auth/sessions';

/** Inserts a member with a complete profile and a session. */
export async function createMember({ database }, columns = {}) {
  const user = await database
    .insertInto('users')
    .values({ email: `${randomUUID()}@example.edu`, displayName: 'Test Member', ...columns })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...user, token: await createSession(database, user.id) };
}

export function createMembers(testServer, memberCount) {
  return Promise.all(Array.from({ length: memberCount }, () => createMember(testServer)));
}

/** Inserts a post directly, which bypasses the daily limit and allows any `createdAt`. */
export function insertPost({ database }, author, columns = {}) {
  return database
    .insertInto('posts')
    .values({
      authorId: author.id,
      title: 'Library opening hours',
      body: 'The main library stays open until midnight this week.',
      category: 'news',
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

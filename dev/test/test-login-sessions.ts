import { createSession } from '../../server/src/features/auth/sessions';
import { TEST_LOGINS } from '../test-logins';

async function signInMember(database, email) {
  const user = await database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  return { ...user, token: await createSession(database, user.id) };
}

/** Returns the test logins of a seeded database, each with a session token. */
export async function signInTestLogins(database) {
  return {
    student: await signInMember(database, TEST_LOGINS.student),
    moderator: await signInMember(database, TEST_LOGINS.moderator),
  };
}

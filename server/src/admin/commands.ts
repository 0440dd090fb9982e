import { writeFile } from 'node:fs/promises';

import { deleteAccount } from '../features/account/delete-account';
import { exportAccount } from '../features/account/export-account';
import { createExportArchive } from '../features/account/export-archive';
import { resetSignInLimits } from '../features/auth/sign-in-limits';
import { recordModerationAction } from '../features/moderation/action-log';
import { isLastModerator } from '../features/moderation/moderators';
import { lockPost } from '../features/posts/lock-post';
import type { PostViewer } from '../features/posts/post-sql';
import { deletePost } from '../features/publishing/delete-post';
import type { UserRow } from '../features/users/user-json';
import { idParamsSchema, validateInput } from '../infrastructure/http/validation';
import { hashEmail } from '../infrastructure/identity/keyed-hash';
import type { Services } from '../infrastructure/services';

/** Sees what a moderator sees, under an id that no member has. */
const OPERATOR: PostViewer = { id: '00000000-0000-0000-0000-000000000000', isModerator: true };

export function getUserByEmail({ database }: Services, email: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow(
      () => new Error(`no account has the address "${email}"; one is created at first sign-in`),
    );
}

export async function setModeratorRole(
  { database }: Services,
  user: UserRow,
  isModerator: boolean,
): Promise<string> {
  await database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('users')
      .set({ isModerator })
      .where('id', '=', user.id)
      .where('isModerator', '<>', isModerator)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;
    const type = isModerator ? 'grant_moderator' : 'revoke_moderator';
    await recordModerationAction(transaction, { type, memberId: user.id });
  });
  return `${user.email} is ${isModerator ? 'a' : 'not a'} moderator`;
}

export async function revokeSessions({ database }: Services, user: UserRow): Promise<string> {
  const { numDeletedRows } = await database
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow();
  return `sessions revoked: ${numDeletedRows}`;
}

export async function resetAuthLimits(
  { config, database }: Services,
  email: string | undefined,
): Promise<string> {
  return `limits cleared: ${await resetSignInLimits(database, email && hashEmail(config, email))}`;
}

/** Writes the ZIP export to `outputPath`. Without one, returns the JSON export. */
export async function exportUser(
  services: Services,
  user: UserRow,
  { output: outputPath }: { output?: string },
): Promise<string> {
  if (outputPath === undefined)
    return JSON.stringify(await exportAccount(services, user.id), null, 2);
  await writeFile(outputPath, await createExportArchive(services, user.id), { mode: 0o600 });
  return `wrote ${outputPath}`;
}

export async function deleteUser(services: Services, user: UserRow): Promise<string> {
  await deleteAccount(services, user.id);
  const hasNoModerator = user.isModerator && (await isLastModerator(services.database, user.id));
  return `deleted ${user.email}${hasNoModerator ? '; no moderator is left, run grant-moderator' : ''}`;
}

export async function deletePostAsOperator(
  { database, jobQueue }: Services,
  postId: string,
): Promise<string> {
  validateInput(idParamsSchema, { id: postId });
  await database.transaction().execute(async (transaction) => {
    const post = await lockPost(transaction, OPERATOR, postId);
    await recordModerationAction(transaction, {
      type: 'delete_post',
      postId,
      memberId: post.authorId,
    });
    await deletePost(transaction, jobQueue, post);
  });
  return `deleted post ${postId}`;
}

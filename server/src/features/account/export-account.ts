import type { Services } from '../../infrastructure/services';
import { getUser } from '../users/select-user';
import { serializeUser } from '../users/user-json';
import { exportImages } from './export-images';
import { EXPORT_SECTIONS } from './export-sections';

/**
 * Returns what is stored about a member, ready for `JSON.stringify`. It holds no credential, and
 * nothing that identifies a moderator, a reporter or a member who blocked them.
 */
export async function exportAccount(
  services: Services,
  userId: string,
  maxImageBytes: number,
): Promise<object> {
  const { database } = services;
  const user = await getUser(database, userId);
  const sections: Record<string, object[]> = {};
  for (const [name, { selectRows }] of Object.entries(EXPORT_SECTIONS)) {
    sections[name] = await selectRows(database, userId).execute();
  }
  const posts = await database
    .selectFrom('posts')
    .select('imagePath')
    .where('authorId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
  const imagePaths = posts.flatMap(({ imagePath }) => imagePath ?? []);
  return {
    exportedAt: new Date(),
    user: { ...serializeUser(user), rulesAcceptedAt: user.rulesAcceptedAt },
    ...sections,
    ...(await exportImages(services, imagePaths, maxImageBytes)),
  };
}

import {
  postInputSchema,
  type Post,
  type PostPatch,
  type PostValidationContext,
} from '@quadwire/contract';

import { validateInput } from '../../infrastructure/http/validation';
import type { Viewer } from '../../infrastructure/identity/viewer';
import type { Services } from '../../infrastructure/services';
import { announceEventJob } from '../events/announce-event';
import { isCurrentEvent } from '../events/event-summary';
import { lockOwnPost } from '../posts/lock-post';
import { loadPost } from '../posts/post-sql';
import { assertPostVersion } from '../posts/post-version';
import { formatEventTimes, updatePost } from './update-post';

/** Applies `patch` to a post of `viewer`, if the merged post is valid. */
export function editPost(
  services: Services,
  viewer: Viewer,
  postId: string,
  { expectedVersion, ...patch }: PostPatch,
): Promise<Post> {
  return services.database.transaction().execute(async (transaction) => {
    const storedPost = await lockOwnPost(transaction, viewer, postId);
    assertPostVersion(storedPost, expectedVersion);
    const storedContent = formatEventTimes(storedPost);
    const context: PostValidationContext = {
      storedEventStart: storedContent.eventStart,
      storedValues: storedContent,
    };
    const content = validateInput(postInputSchema, { ...storedContent, ...patch }, context);
    await updatePost(transaction, services, storedPost, content);
    if (content.category === 'event' && !isCurrentEvent(storedPost)) {
      await services.jobQueue.enqueueJob(transaction, announceEventJob, { postId });
    }
    return loadPost(transaction, viewer, postId);
  });
}

import { hasErrorReason } from '../api/apiError';
import { setCurrentUser, useSessionStore } from './sessionStore';

/** Passes `request` through. On a `not_moderator` error, clears the session's moderator flag. */
export async function trackModeratorRole<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    const { user } = useSessionStore.getState();
    if (user && hasErrorReason(error, 'not_moderator')) {
      setCurrentUser({ ...user, isModerator: false });
    }
    throw error;
  }
}

/** The authenticated member of a request. */
export interface Viewer {
  id: string;
  sessionId: string;
  email: string;
  /** False while a moderator is suspended. */
  isModerator: boolean;
  isProfileComplete: boolean;
  isSuspended: boolean;
}

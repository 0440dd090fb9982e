/** The authenticated member of a request. */
export interface Viewer {
  id: string;
  sessionId: string;
  email: string;
  isModerator: boolean;
  isProfileComplete: boolean;
  isSuspended: boolean;
}

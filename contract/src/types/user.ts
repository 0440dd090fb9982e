export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export interface Suspension {
  until: string;
  reason: string;
}

/** `GET /me`, `PUT /me` */
export interface User {
  id: string;
  email: string;
  /** Null until profile setup is complete. */
  displayName: string | null;
  faculty: string | null;
  isModerator: boolean;
  isVerified: boolean;
  notifyEvents: boolean;
  createdAt: string;
  /** Null unless a suspension is in force. */
  suspension: Suspension | null;
}

/** What other members see of a member. */
export interface Author {
  id: string;
  displayName: string;
  faculty: string | null;
  isVerified: boolean;
}

/** `GET /members/:id` */
export interface AuthorProfile extends Author {
  /** `YYYY-MM` */
  joinedMonth: string;
  /** Counts visible posts. */
  postCount: number;
}

/** `POST /auth/verify` */
export interface SignInResponse {
  token: string;
  user: User;
}

/** Page item of `GET /me/blocks`, most recently blocked first. */
export interface BlockedMember extends Author {
  blockedAt: string;
}

/** The post that moderators have put above Home. */
export interface CampusNotice {
  /** Differs each time that a post is put up, so that a dismissal applies to one notice. */
  id: string;
  postId: string;
  title: string;
  expiresAt: string;
}

/** `GET /moderation/posts/:id/notice-audience` */
export interface NoticeAudience {
  recipientCount: number;
}

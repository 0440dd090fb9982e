export const queryKeys = {
  config: ['config'],
  currentUser: ['currentUser'],
  blocks: ['blocks'],
  notifications: ['notifications'],
  pushRegistration: ['pushRegistration'],
  recentPosts: ['recentPosts'],
  author: (memberId: string): string[] => ['author', memberId],
  /** The request state of Post detail. The post itself is in the post store. */
  post: (postId: string): string[] => ['post', postId],
  /** Without arguments, the prefix that matches every moderation query. */
  moderation: (...parts: string[]): string[] => ['moderation', ...parts],
} as const;

export const queryKeys = {
  config: ['config'],
  currentUser: ['currentUser'],
  blocks: ['blocks'],
  /** Without arguments, the prefix that matches every moderation query. */
  moderation: (...parts: string[]): string[] => ['moderation', ...parts],
} as const;

import { MAX_LIKE_ACTIONS_PER_MINUTE } from '@quadwire/contract';

import { createMarkSetter } from '../posts/counted-marks';

export const setLike = createMarkSetter({
  table: 'likes',
  countColumn: 'like_count',
  rateLimit: {
    name: 'like',
    maxCount: MAX_LIKE_ACTIONS_PER_MINUTE,
    windowSeconds: 60,
    message: `You can like or unlike ${MAX_LIKE_ACTIONS_PER_MINUTE} times a minute.`,
  },
});

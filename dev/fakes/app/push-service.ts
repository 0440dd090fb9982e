import type { PushService } from '../../../src/platform/pushService';

export const fakePushService: PushService = {};

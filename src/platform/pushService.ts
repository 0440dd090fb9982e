export type PushService = object;

export const nativePushService: PushService = {};

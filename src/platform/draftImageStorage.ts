export type DraftImageStorage = object;

export const nativeDraftImageStorage: DraftImageStorage = {};

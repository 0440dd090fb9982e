import type { DraftImageStorage } from '../../../src/platform/draftImageStorage';

export const browserDraftImageStorage: DraftImageStorage = {};

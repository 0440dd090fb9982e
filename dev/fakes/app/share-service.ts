import type { ShareService } from '../../../src/platform/shareService';

export const browserShareService: ShareService = { shareFile: async () => {} };

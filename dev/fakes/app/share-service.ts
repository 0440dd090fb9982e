import type { ShareService } from '../../../src/platform/shareService';
import { showToast } from '../../../src/utils/toast';
import { downloadFile } from './download-file';

/** Stands in for the share sheet: a link goes to the clipboard, and a file is downloaded. */
export const browserShareService: ShareService = {
  async shareLink({ title, url }) {
    await navigator.clipboard.writeText(`${title}\n${url}`);
    showToast('Link copied');
  },
  shareFile: downloadFile,
  // A download leaves no file in the app's storage.
  removeSharedFiles: async () => {},
};

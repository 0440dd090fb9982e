import { DownloadError } from '../../../src/platform/downloadError';
import type { ShareService } from '../../../src/platform/shareService';
import { showToast } from '../../../src/utils/toast';
import { downloadFile } from './download-file';

function throwDownloadError({ message }: Error): never {
  throw new DownloadError(message);
}

/** Stands in for the share sheet: a link goes to the clipboard, and a file is downloaded. */
export const browserShareService: ShareService = {
  async shareLink({ title, url }) {
    await navigator.clipboard.writeText(`${title}\n${url}`);
    showToast('Link copied');
  },
  async shareDownload({ url, headers, signal, fileName, mimeType }) {
    const response = await fetch(url, { headers, signal }).catch(throwDownloadError);
    if (!response.ok) throw new DownloadError(response.statusText, response.status);
    downloadFile({ fileName, mimeType, content: await response.blob().catch(throwDownloadError) });
  },
  // A download leaves no file in the app's storage.
  removeSharedFiles: async () => {},
};

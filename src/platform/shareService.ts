import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { DownloadError } from './downloadError';

interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

/** The system share sheet. Cancelling it is not an error. */
export interface ShareService {
  shareLink: (link: { title: string; url: string }) => Promise<void>;
  /** Streams the response to a file, and shares it once complete. Rejects with `DownloadError`. */
  shareDownload: (download: Download) => Promise<void>;
  /** `shareDownload` keeps its files, since on Android the receiver may read one after it resolves. */
  removeSharedFiles: () => Promise<void>;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export const nativeShareService: ShareService = {
  async shareLink({ title, url }) {
    // Android ignores `url`, and iOS ignores `title`.
    const content =
      Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` };
    await Share.share(content, { subject: title });
  },

  async shareDownload({ url, headers, fileName, mimeType, signal, onProgress }) {
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    }).catch(({ message }: Error) => {
      // Android leaves the part that it received.
      if (file.exists) file.delete();
      // Both platforms give the status only in the message.
      const status = /response has status:? (\d+)/.exec(message)?.[1];
      throw new DownloadError(message, status === undefined ? undefined : Number(status));
    });
    await shareAsync(file.uri, { mimeType });
  },

  async removeSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};

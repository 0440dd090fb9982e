import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

/** The system share sheet. Cancelling it is not an error. */
export interface ShareService {
  shareLink: (link: { title: string; url: string }) => Promise<void>;
  shareFile: (file: { fileName: string; mimeType: string; content: string }) => Promise<void>;
  /** `shareFile` keeps its files, since on Android the receiver may read one after it resolves. */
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

  async shareFile({ fileName, mimeType, content }) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async removeSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};

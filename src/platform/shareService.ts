import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

/** Each method opens the system share sheet. Cancelling the sheet is not an error. */
export interface ShareService {
  shareLink: (link: { title: string; url: string }) => Promise<void>;
  shareFile: (file: { fileName: string; mimeType: string; content: string }) => Promise<void>;
}

export const nativeShareService: ShareService = {
  async shareLink({ title, url }) {
    // Android ignores `url`, and iOS ignores `title`.
    const content =
      Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` };
    await Share.share(content, { subject: title });
  },

  async shareFile({ fileName, mimeType, content }) {
    // The file stays in the cache: on Android the receiver may read it after the sheet has closed.
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { nativeShareService } from '../../platform/shareService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareLink puts the title and the link in the fields that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  const title = 'Winter jazz night';
  const url = 'https://news.example.edu/p/1';

  await nativeShareService.shareLink({ title, url });

  const expectedContent = Platform.select({
    ios: { message: title, url },
    android: { title, message: 'Winter jazz night\nhttps://news.example.edu/p/1' },
  });
  expect(share).toHaveBeenCalledWith(expectedContent, { subject: title });
});

test('shareFile opens the sheet on a complete file, replacing an earlier one', async () => {
  const sharedContents = [];
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    sharedContents.push(await new File(uri).text());
  });
  const file = { fileName: 'export.json', mimeType: 'application/json' };

  await nativeShareService.shareFile({ ...file, content: '{"name":"Zoë 李"}' });
  await nativeShareService.shareFile({ ...file, content: '{}' });

  expect(sharedContents).toEqual(['{"name":"Zoë 李"}', '{}']);
  expect(shareAsync).toHaveBeenLastCalledWith(
    new File(Paths.cache, 'shared-files', 'export.json').uri,
    {
      mimeType: 'application/json',
    },
  );
});

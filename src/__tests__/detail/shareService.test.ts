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

describe('shareDownload', () => {
  const download = {
    url: 'https://news.example.edu/me/export.zip',
    headers: { Authorization: 'Bearer token' },
    fileName: 'export.zip',
    mimeType: 'application/zip',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
  const file = new File(Paths.cache, 'shared-files', 'export.zip');
  beforeEach(() => jest.mocked(shareAsync).mockClear());
  afterEach(() => jest.restoreAllMocks());

  test('lets the system write the response to a file, and shares that file', async () => {
    const downloadFile = jest.spyOn(File, 'downloadFileAsync');

    await nativeShareService.shareDownload(download);
    await nativeShareService.shareDownload(download);

    const { url, headers, signal } = download;
    expect(downloadFile.mock.lastCall).toMatchObject([
      url,
      { uri: file.uri },
      { headers, signal, idempotent: true },
    ]);
    expect(download.onProgress).toHaveBeenLastCalledWith(file.size);
    expect(shareAsync).toHaveBeenNthCalledWith(2, file.uri, { mimeType: 'application/zip' });
    await nativeShareService.removeSharedFiles();
    expect(file.exists).toBe(false);
  });

  test.each([
    ['Unable to download a file: response has status 429', 429],
    ['Unable to download a file: response has status: 503', 503],
    ['unexpected end of stream', undefined],
  ])('shares nothing and keeps no partial file after "%s"', async (message, expectedStatus) => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async () => {
      file.write('PK');
      throw new Error(message);
    });

    await expect(nativeShareService.shareDownload(download)).rejects.toMatchObject({
      name: 'DownloadError',
      status: expectedStatus,
    });
    expect(shareAsync).not.toHaveBeenCalled();
    expect(file.exists).toBe(false);
  });
});

import fileSystem from 'react-native-fs';
import Share from 'react-native-share';

import {nativeShareSheet} from './nativeShareSheet';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {
  fileName: 'route-20260517-1005.kml',
  mimeType: 'application/vnd.google-earth.kml+xml',
  content: '<name>Łąka</name>',
};

/** What the library does when the user closes the sheet. */
async function cancelSharing({failOnCancel = true}) {
  if (failOnCancel) {
    throw new Error('User did not share');
  }
  return {success: false, dismissedAction: true};
}

beforeEach(() => {
  fileSystem.writeFile.mockReset();
  Share.open.mockReset();
});

it.each([
  ['Android', '/data/user/0/pl.okolica/cache'],
  ['iOS', '/var/mobile/Containers/Data/Application/1A2B/Library/Caches'],
])(
  'shares a UTF-8 file from the cache directory of %s',
  async (_os, cacheDirectory) => {
    fileSystem.CachesDirectoryPath = cacheDirectory;
    const expectedPath = `${cacheDirectory}/route-20260517-1005.kml`;

    await nativeShareSheet.shareFile(FILE);

    expect(fileSystem.writeFile).toHaveBeenCalledWith(
      expectedPath,
      FILE.content,
      'utf8',
    );
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({
        url: `file://${expectedPath}`,
        type: FILE.mimeType,
      }),
    );
  },
);

it('shares a text as the message', async () => {
  await nativeShareSheet.shareText('52.1, 21.0');

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({message: '52.1, 21.0'}),
  );
});

it.each([
  ['shareText', '52.1, 21.0'],
  ['shareFile', FILE],
])('resolves %s when the user cancels', async (method, content) => {
  Share.open.mockImplementation(cancelSharing);

  await expect(nativeShareSheet[method](content)).resolves.toBeUndefined();
});

it('opens no sheet when the file cannot be written', async () => {
  fileSystem.writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(nativeShareSheet.shareFile(FILE)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});

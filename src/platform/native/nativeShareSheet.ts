import {CachesDirectoryPath, writeFile} from 'react-native-fs';
import Share from 'react-native-share';

import type {ShareSheet} from '../ShareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },

  async shareFile({fileName, mimeType, content}) {
    // The library's FileProvider serves only the cache directory. The system evicts the file: on Android,
    // `open` resolves before the receiving app has read it.
    const filePath = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(filePath, content, 'utf8');
    await Share.open({
      url: `file://${filePath}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};

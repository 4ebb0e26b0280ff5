import * as indexedDb from 'idb-keyval';

import type {JpegOptions, Photos, PickResult} from '@/platform/Photos';

import {createDeviceState, deviceState} from './deviceState';

export const isCameraAllowed = createDeviceState('isCameraAllowed', true);

const store = indexedDb.createStore('report-photos', 'files');
const files = new Map<string, {blob: Blob; uri: string}>();

function addFile(fileName: string, blob: Blob): void {
  files.set(fileName, {blob, uri: URL.createObjectURL(blob)});
}

for (const [fileName, blob] of await indexedDb.entries<string, Blob>(store)) {
  addFile(fileName, blob);
}

/** The file chooser stands in for both the camera and the library. */
function openFileChooser(): Promise<PickResult> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {status: 'picked', imageUri: URL.createObjectURL(file)}
          : {status: 'cancelled'},
      );
    };
    input.click();
  });
}

async function encodeJpeg(
  imageUri: string,
  {maxSidePx, quality}: JpegOptions,
): Promise<Blob> {
  const image = new Image();
  image.src = imageUri;
  await image.decode();

  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({type: 'image/jpeg', quality: quality / 100});
}

export const browserPhotos: Photos = {
  async pickImage(source) {
    return source === 'camera' && !isCameraAllowed.get()
      ? {status: 'cameraDenied'}
      : openFileChooser();
  },

  async storeJpeg(imageUri, options) {
    if (deviceState.isStorageFull.get()) {
      throw new Error('No space left on device.');
    }
    const fileName = `${crypto.randomUUID()}.jpg`;
    const blob = await encodeJpeg(imageUri, options);
    await indexedDb.set(fileName, blob, store);
    addFile(fileName, blob);
    return {fileName, sizeBytes: blob.size};
  },

  getUri: fileName => files.get(fileName)?.uri ?? 'about:invalid',

  listFileNames: async () => Array.from(files.keys()),

  appendFilePart(formData, fieldName, fileName) {
    const file = files.get(fileName);
    if (!file) {
      throw new Error(`The photo file "${fileName}" does not exist.`);
    }
    formData.append(fieldName, file.blob, fileName);
  },

  async deleteFile(fileName) {
    files.delete(fileName);
    await indexedDb.del(fileName, store);
  },
};

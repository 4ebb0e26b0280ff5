import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';

import type {PhotoSource, Photos, PickResult} from '../Photos';

const PHOTO_DIRECTORY = `${RNFS.DocumentDirectoryPath}/report-photos`;

function getPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

function getUri(fileName: string): string {
  return `file://${getPath(fileName)}`;
}

/**
 * On iOS the picker opens a black viewfinder when access is denied. Android starts the camera app, which
 * needs no permission as long as the manifest does not declare CAMERA.
 */
async function isCameraBlocked(): Promise<boolean> {
  return (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED
  );
}

async function pickImage(source: PhotoSource): Promise<PickResult> {
  if (source === 'camera' && (await isCameraBlocked())) {
    return {status: 'cameraDenied'};
  }

  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const {assets, didCancel, errorCode, errorMessage} = await launchPicker({
    mediaType: 'photo',
  });
  const imageUri = assets?.[0]?.uri;

  if (imageUri) {
    return {status: 'picked', imageUri};
  }
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode === 'camera_unavailable') {
    return {status: 'cameraUnavailable'};
  }
  throw new Error(`The image picker failed (${errorCode}): ${errorMessage}`);
}

export const nativePhotos: Photos = {
  pickImage,
  getUri,

  async storeJpeg(imageUri, {maxSidePx, quality}) {
    // The resizer applies the EXIF orientation itself, and does not create the directory on Android.
    const rotationDegrees = 0;
    const keepsMetadata = false;
    await RNFS.mkdir(PHOTO_DIRECTORY);
    const {name, size} = await ImageResizer.createResizedImage(
      imageUri,
      maxSidePx,
      maxSidePx,
      'JPEG',
      quality,
      rotationDegrees,
      PHOTO_DIRECTORY,
      keepsMetadata,
      {mode: 'contain', onlyScaleDown: true},
    );
    return {fileName: name, sizeBytes: size};
  },

  async listFileNames() {
    return (await RNFS.exists(PHOTO_DIRECTORY))
      ? RNFS.readdir(PHOTO_DIRECTORY)
      : [];
  },

  appendFilePart(formData, fieldName, fileName) {
    formData.append(fieldName, {
      uri: getUri(fileName),
      name: fileName,
      type: 'image/jpeg',
    });
  },

  deleteFile: fileName => RNFS.unlink(getPath(fileName)),
};

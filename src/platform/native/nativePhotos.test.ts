import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';

import {nativePhotos} from './nativePhotos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {IOS: {CAMERA: 'ios.permission.CAMERA'}},
  RESULTS: {BLOCKED: 'blocked'},
  request: jest.fn(),
}));

const PICKER_RESPONSE = {assets: [{uri: 'file:///tmp/a.jpg'}]};

beforeEach(() => {
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue(PICKER_RESPONSE);
  launchImageLibrary.mockResolvedValue(PICKER_RESPONSE);
});

it.each([
  [PICKER_RESPONSE, {status: 'picked', imageUri: 'file:///tmp/a.jpg'}],
  [{didCancel: true}, {status: 'cancelled'}],
  [{errorCode: 'camera_unavailable'}, {status: 'cameraUnavailable'}],
])('translates the picker response %j', async (response, expected) => {
  launchCamera.mockResolvedValue(response);

  expect(await nativePhotos.pickImage('camera')).toEqual(expected);
});

it('rejects on any other picker error', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Activity error',
  });

  await expect(nativePhotos.pickImage('library')).rejects.toThrow(
    'Activity error',
  );
});

it.each([
  ['ios', 'camera', 'cameraDenied'],
  ['ios', 'library', 'picked'],
  ['android', 'camera', 'picked'],
])(
  'without the camera permission on %s, the %s gives %s',
  async (os, source, expectedStatus) => {
    jest.replaceProperty(Platform, 'OS', os);
    request.mockResolvedValue('blocked');

    const {status} = await nativePhotos.pickImage(source);

    expect(status).toBe(expectedStatus);
  },
);

it('stores a JPEG without metadata in the document directory', async () => {
  ImageResizer.createResizedImage.mockResolvedValue({
    name: 'b.jpg',
    size: 1234,
  });

  const stored = await nativePhotos.storeJpeg('file:///tmp/a.heic', {
    maxSidePx: 1600,
    quality: 80,
  });

  expect(stored).toEqual({fileName: 'b.jpg', sizeBytes: 1234});
  expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/report-photos');
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///tmp/a.heic',
    1600,
    1600,
    'JPEG',
    80,
    0,
    '/documents/report-photos',
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

it('lists no files before the first photo', async () => {
  RNFS.exists.mockResolvedValue(false);

  expect(await nativePhotos.listFileNames()).toEqual([]);
});

it('gives the file part the type that Android requires', () => {
  const formData = {append: jest.fn()};

  nativePhotos.appendFilePart(formData, 'photo', 'b.jpg');

  expect(formData.append).toHaveBeenCalledWith('photo', {
    uri: 'file:///documents/report-photos/b.jpg',
    name: 'b.jpg',
    type: 'image/jpeg',
  });
});

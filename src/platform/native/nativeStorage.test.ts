import {createCacheStorage, createUserStorage} from './nativeStorage';

const mockOpenedFiles = [];

jest.mock('react-native-fs', () => ({CachesDirectoryPath: '/Library/Caches'}));
jest.mock('react-native-mmkv', () => ({
  createMMKV(configuration) {
    mockOpenedFiles.push(configuration);
    return {getAllKeys: () => []};
  },
}));

afterEach(() => {
  mockOpenedFiles.length = 0;
});

it('opens no file until the store is used', () => {
  createCacheStorage('search-index');

  expect(mockOpenedFiles).toEqual([]);
});

it('keeps a cache in the directory that is not backed up', () => {
  createCacheStorage('cache').getAllKeys();

  expect(mockOpenedFiles).toEqual([
    {id: 'cache', path: '/Library/Caches/mmkv'},
  ]);
});

it('recovers user data after a checksum error', () => {
  createUserStorage().getAllKeys();

  expect(mockOpenedFiles).toEqual([
    {id: 'user', recoveryStrategy: 'recover-on-error'},
  ]);
});

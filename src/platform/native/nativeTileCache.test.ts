import {nativeTileCache} from './nativeTileCache';

const mockFileSizes = new Map();

jest.mock('@maplibre/maplibre-react-native', () => ({}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/Library/Caches',
  exists: async path => mockFileSizes.has(path),
  stat: async path => ({size: mockFileSizes.get(path)}),
}));

afterEach(() => mockFileSizes.clear());

it('is empty before MapLibre has created its database', async () => {
  expect(await nativeTileCache.getSizeBytes()).toBe(0);
});

it("has the size of MapLibre's database", async () => {
  mockFileSizes.set('/Library/Caches/mbgl-offline.db', 4096);

  expect(await nativeTileCache.getSizeBytes()).toBe(4096);
});

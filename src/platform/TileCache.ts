/** The map library's own cache of WMS tiles. */
export interface TileCache {
  getSizeBytes: () => Promise<number>;
  clear: () => Promise<void>;
}

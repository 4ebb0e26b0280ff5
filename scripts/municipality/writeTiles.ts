import {pointToTile} from '@mapbox/tilebelt';
import type {Bounds} from '@okolica/core/geo/bounds';
import {OperatorError} from '@okolica/server/OperatorError';
import {openAsBlob} from 'node:fs';
import {access, mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {FileSource, PMTiles} from 'pmtiles';

import {BASE_MAP_MAX_ZOOM, BASE_MAP_MIN_ZOOM} from '@/map/mapAssets';

/** About 15 km: a phone shows this much around a municipality that fits its width. */
const MARGIN_DEGREES = 0.15;

function* listTiles([west, south, east, north]: Bounds): Generator<
  [zoom: number, x: number, y: number]
> {
  for (let zoom = BASE_MAP_MIN_ZOOM; zoom <= BASE_MAP_MAX_ZOOM; zoom++) {
    const [minX, minY] = pointToTile(
      west - MARGIN_DEGREES,
      north + MARGIN_DEGREES,
      zoom,
    );
    const [maxX, maxY] = pointToTile(
      east + MARGIN_DEGREES,
      south - MARGIN_DEGREES,
      zoom,
    );
    for (let x = minX; x <= maxX; x++) {
      for (let y = minY; y <= maxY; y++) {
        yield [zoom, x, y];
      }
    }
  }
}

/** Writes one uncompressed file per tile: MapLibre Native reads neither archives nor gzip from `asset://`. */
export async function writeTiles(
  archivePath: string,
  bounds: Bounds,
  outputDirectory: string,
): Promise<void> {
  await access(archivePath).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${archivePath}: ${error.message}`);
  });
  const archive = new PMTiles(
    new FileSource(new File([await openAsBlob(archivePath)], archivePath)),
  );

  let tileCount = 0;
  for (const [zoom, x, y] of listTiles(bounds)) {
    const tile = await archive.getZxy(zoom, x, y);
    if (tile) {
      const tilePath = path.join(outputDirectory, `${zoom}/${x}/${y}.pbf`);
      await mkdir(path.dirname(tilePath), {recursive: true});
      await writeFile(tilePath, new Uint8Array(tile.data));
      tileCount++;
    }
  }
  if (tileCount === 0) {
    throw new OperatorError(
      `${archivePath} has no tile within the boundary (${bounds.join(', ')}). The boundary must be in WGS84 and inside the base map.`,
    );
  }
}

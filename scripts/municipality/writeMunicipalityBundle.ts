import {getBounds} from '@okolica/core/geo/bounds';
import type {Municipality} from '@okolica/core/municipality';
import {rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {MAP_FONTS} from '@/map/mapAssets';

import {readMunicipality} from './readMunicipality';
import {writeGlyphs} from './writeGlyphs';
import {writeSprite} from './writeSprite';
import {writeTiles} from './writeTiles';

/** index.js, Gradle and Xcode read the bundle from here. */
export const APP_BUNDLE_DIRECTORY = 'build/municipality';

/** Writes `municipality.json`, and under `assets/` the files that the map style loads from `asset://`. */
export async function writeMunicipalityBundle(
  municipalityDirectory: string,
  outputDirectory: string,
): Promise<Municipality> {
  const municipality = await readMunicipality(municipalityDirectory);
  const mapDirectory = path.join(outputDirectory, 'assets/map');

  await rm(outputDirectory, {recursive: true, force: true});
  await writeTiles(
    path.join(municipalityDirectory, 'basemap.pmtiles'),
    getBounds(municipality.boundary),
    path.join(mapDirectory, 'tiles'),
  );
  for (const fontName of MAP_FONTS) {
    await writeGlyphs(fontName, path.join(mapDirectory, 'glyphs', fontName));
  }
  await writeSprite(1, path.join(mapDirectory, 'sprite'));
  await writeSprite(2, path.join(mapDirectory, 'sprite@2x'));
  await writeFile(
    path.join(outputDirectory, 'municipality.json'),
    JSON.stringify(municipality),
  );

  return municipality;
}

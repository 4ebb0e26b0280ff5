import {pointToTile} from '@mapbox/tilebelt';
import {validateStyleMin} from '@maplibre/maplibre-gl-style-spec';
import {getBounds, getBoundsCenter} from '@okolica/core/geo/bounds';
import {municipalitySchema} from '@okolica/core/municipality';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

import {MAP_FONTS} from '@/map/mapAssets';
import {buildMapStyle} from '@/map/style/buildMapStyle';
import {readGlyphs, readLabels} from '@test/map/readMapAssets';

import {writeMunicipalityBundle} from './writeMunicipalityBundle';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'okolica-bundle-'));
let municipality;
let style;

beforeAll(async () => {
  municipality = await writeMunicipalityBundle('dev/borowin', outputDirectory);
  style = buildMapStyle(municipality.boundary);
});

afterAll(() => rmSync(outputDirectory, {recursive: true}));

function resolveAssetUrl(template, values = {}) {
  return template
    .replace('asset://', `${outputDirectory}/assets/`)
    .replace(/{(\w+)}/g, (_, name) => values[name]);
}

function getFontDirectory(fontstack) {
  return path.dirname(resolveAssetUrl(style.glyphs, {fontstack}));
}

function listLayoutValues(propertyName) {
  return style.layers.flatMap(layer => layer.layout?.[propertyName] ?? []);
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

it('writes the municipality for the entry point', () => {
  const content = readJson(path.join(outputDirectory, 'municipality.json'));

  expect(municipalitySchema.parse(content).name).toBe('Borowin');
});

it('gives a style that is valid by the style specification', () => {
  expect(validateStyleMin(style)).toEqual([]);
});

it.each([8, 11, 14])(
  "has the centre's tile at zoom %d where the style requests it",
  zoom => {
    const {lon, lat} = getBoundsCenter(getBounds(municipality.boundary));
    const [x, y, z] = pointToTile(lon, lat, zoom);

    expect(
      existsSync(resolveAssetUrl(style.sources.basemap.tiles[0], {x, y, z})),
    ).toBe(true);
  },
);

it('bundles every font that the style names', () => {
  expect(new Set(listLayoutValues('text-font'))).toEqual(new Set(MAP_FONTS));
});

describe.each(MAP_FONTS)('the glyphs of %s', fontName => {
  it('include every range, since a missing one blanks a tile', () => {
    expect(readdirSync(getFontDirectory(fontName))).toHaveLength(256);
  });

  it('cover every character of every label', () => {
    const labels = readLabels(path.join(outputDirectory, 'assets/map/tiles'));

    const characters = readGlyphs(getFontDirectory(fontName)).map(
      glyph => glyph.character,
    );

    expect(labels).toContain('Źródlana');
    expect(characters).toEqual(
      expect.arrayContaining([...new Set(labels.join(''))]),
    );
  });

  it.each([...'AŁźę„–'])(
    'have a bitmap of %s with the 3 px border that MapLibre Native requires',
    character => {
      const {width, height, bitmapLength} = readGlyphs(
        getFontDirectory(fontName),
      ).find(glyph => glyph.character === character);

      expect(bitmapLength).toBe((width + 6) * (height + 6));
    },
  );
});

describe.each(['', '@2x'])('sprite%s', suffix => {
  it('has every icon that the style names', () => {
    const index = readJson(resolveAssetUrl(`${style.sprite}${suffix}.json`));

    expect(Object.keys(index)).toEqual(
      expect.arrayContaining(listLayoutValues('icon-image')),
    );
  });

  it('has every icon inside its image', async () => {
    const index = readJson(resolveAssetUrl(`${style.sprite}${suffix}.json`));

    const image = await sharp(
      resolveAssetUrl(`${style.sprite}${suffix}.png`),
    ).metadata();

    const clippedIcons = Object.values(index).filter(
      ({x, y, width, height}) =>
        x + width > image.width || y + height > image.height,
    );
    expect(clippedIcons).toEqual([]);
  });
});

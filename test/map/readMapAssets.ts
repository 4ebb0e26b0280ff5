import {VectorTile} from '@mapbox/vector-tile';
import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {PbfReader} from 'pbf';

interface Glyph {
  character: string;
  width: number;
  height: number;
  bitmapLength: number;
}

function readPbfFiles(directory: string): PbfReader[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(fileName => fileName.endsWith('.pbf'))
    .map(
      fileName => new PbfReader(readFileSync(path.join(directory, fileName))),
    );
}

/** The names and house numbers in every tile of `tileDirectory`. */
export function readLabels(tileDirectory: string): string[] {
  return readPbfFiles(tileDirectory)
    .flatMap(reader => Object.values(new VectorTile(reader).layers))
    .flatMap(layer =>
      Array.from({length: layer.length}, (_, index) => layer.feature(index)),
    )
    .flatMap(({properties}) => [
      properties.name,
      properties['name:latin'],
      properties.housenumber,
    ])
    .filter(label => typeof label === 'string');
}

// The field numbers are those of MapLibre's glyphs.proto.
function readGlyphField(
  fieldNumber: number,
  glyph: Glyph,
  reader: PbfReader,
): void {
  if (fieldNumber === 1) {
    glyph.character = String.fromCodePoint(reader.readVarint());
  } else if (fieldNumber === 2) {
    glyph.bitmapLength = reader.readBytes().length;
  } else if (fieldNumber === 3) {
    glyph.width = reader.readVarint();
  } else if (fieldNumber === 4) {
    glyph.height = reader.readVarint();
  }
}

function readFontStackField(
  fieldNumber: number,
  glyphs: Glyph[],
  reader: PbfReader,
): void {
  if (fieldNumber === 3) {
    glyphs.push(
      reader.readMessage(readGlyphField, {
        character: '',
        width: 0,
        height: 0,
        bitmapLength: 0,
      }),
    );
  }
}

export function readGlyphs(fontDirectory: string): Glyph[] {
  return readPbfFiles(fontDirectory).flatMap(reader =>
    reader.readFields<Glyph[]>(
      (_fieldNumber, glyphs) => reader.readMessage(readFontStackField, glyphs),
      [],
    ),
  );
}

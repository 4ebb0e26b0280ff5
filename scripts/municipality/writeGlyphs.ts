import TinySDF from '@mapbox/tiny-sdf';
import {GlobalFonts, createCanvas} from '@napi-rs/canvas';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {PbfWriter} from 'pbf';

const FONT_DIRECTORY = 'node_modules/pretendard-std/dist/public/static';
const RANGE_SIZE = 256;
const CODE_POINT_COUNT = 65_536;

/** Latin, Latin Extended, Greek, Cyrillic and General Punctuation. */
const DRAWN_RANGE_STARTS = [0, 256, 512, 768, 1024, 8192];

/** MapLibre measures `top` from this height above the baseline. */
const ASCENDER_PX = 26;

class NodeTinySdf extends TinySDF {
  _createCanvas(size: number) {
    return createCanvas(size, size);
  }
}

type Glyph = ReturnType<TinySDF['draw']> & {codePoint: number};

// The field numbers are those of MapLibre's glyphs.proto.
function writeGlyphMessage(glyph: Glyph, writer: PbfWriter): void {
  writer.writeVarintField(1, glyph.codePoint);
  if (glyph.glyphWidth > 0 && glyph.glyphHeight > 0) {
    writer.writeBytesField(2, new Uint8Array(glyph.data));
  }
  writer.writeVarintField(3, glyph.glyphWidth);
  writer.writeVarintField(4, glyph.glyphHeight);
  writer.writeSVarintField(5, glyph.glyphLeft);
  writer.writeSVarintField(6, glyph.glyphTop - ASCENDER_PX);
  writer.writeVarintField(7, Math.round(glyph.glyphAdvance));
}

function writeFontStackMessage(
  stack: {fontName: string; range: string; glyphs: Glyph[]},
  writer: PbfWriter,
): void {
  writer.writeStringField(1, stack.fontName);
  writer.writeStringField(2, stack.range);
  for (const glyph of stack.glyphs) {
    writer.writeMessage(3, writeGlyphMessage, glyph);
  }
}

function drawRange(renderer: TinySDF, rangeStart: number): Glyph[] {
  return Array.from({length: RANGE_SIZE}, (_, offset) => rangeStart + offset)
    .filter(codePoint => !/\p{Other}/u.test(String.fromCodePoint(codePoint)))
    .map(codePoint => ({
      codePoint,
      ...renderer.draw(String.fromCodePoint(codePoint)),
    }));
}

/** Writes all 256 ranges, most of them empty: in MapLibre Native a missing range blanks the whole tile. */
export async function writeGlyphs(
  fontName: string,
  outputDirectory: string,
): Promise<void> {
  GlobalFonts.registerFromPath(
    path.join(FONT_DIRECTORY, `${fontName}.otf`),
    fontName,
  );
  const renderer = new NodeTinySdf({
    fontFamily: fontName,
    fontSize: 24,
    buffer: 3,
    radius: 8,
    cutoff: 0.25,
  });
  await mkdir(outputDirectory, {recursive: true});

  for (
    let rangeStart = 0;
    rangeStart < CODE_POINT_COUNT;
    rangeStart += RANGE_SIZE
  ) {
    const range = `${rangeStart}-${rangeStart + RANGE_SIZE - 1}`;
    const glyphs = DRAWN_RANGE_STARTS.includes(rangeStart)
      ? drawRange(renderer, rangeStart)
      : [];
    const writer = new PbfWriter();
    writer.writeMessage(1, writeFontStackMessage, {fontName, range, glyphs});
    await writeFile(
      path.join(outputDirectory, `${range}.pbf`),
      writer.finish(),
    );
  }
}

import {writeFile} from 'node:fs/promises';
import sharp from 'sharp';

import {drawSpriteImages} from './spriteImages';

/** The images stand in one row of square cells. */
const CELL_SIZE = 48;

/** Writes `<outputPath>.png` and `<outputPath>.json`. */
export async function writeSprite(
  pixelRatio: number,
  outputPath: string,
): Promise<void> {
  const images = drawSpriteImages().map((image, index) => ({
    ...image,
    x: index * CELL_SIZE,
  }));
  const width = images.length * CELL_SIZE;

  const cells = images.map(
    image => `<g transform="translate(${image.x})">${image.content}</g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${CELL_SIZE}" width="${width * pixelRatio}" height="${CELL_SIZE * pixelRatio}">${cells.join('')}</svg>`;
  await sharp(Buffer.from(svg)).png().toFile(`${outputPath}.png`);

  const entries = images.map(image => [
    image.name,
    {
      x: image.x * pixelRatio,
      y: 0,
      width: image.width * pixelRatio,
      height: image.height * pixelRatio,
      pixelRatio,
    },
  ]);
  await writeFile(
    `${outputPath}.json`,
    JSON.stringify(Object.fromEntries(entries)),
  );
}

import {PHOTO_MAX_SIDE_PX} from '@okolica/core/reports/reportInput';
import pLimit from 'p-limit';
import sharp from 'sharp';

import {PHOTO_MAX_MEGAPIXELS, createRefusal} from './refusals';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 80;

/** Sharp shares Node's four worker threads with gzip. One stays free, so that search never waits for photos. */
const limitConcurrency = pLimit(3);

function throwInvalidPhoto(): never {
  throw createRefusal('invalidPhoto');
}

async function convertToJpeg(file: Buffer): Promise<Buffer> {
  const {format, width, height} = await sharp(file, {limitInputPixels: false})
    .metadata()
    .catch(throwInvalidPhoto);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throwInvalidPhoto();
  }
  if (width * height > PHOTO_MAX_MEGAPIXELS * 1_000_000) {
    throw createRefusal('tooManyPixels');
  }

  return sharp(file)
    .autoOrient()
    .resize(PHOTO_MAX_SIDE_PX, PHOTO_MAX_SIDE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer()
    .catch(throwInvalidPhoto);
}

/** Decodes an uploaded file and returns an upright JPEG without metadata. */
export function reencodePhoto(file: Buffer): Promise<Buffer> {
  return limitConcurrency(() => convertToJpeg(file));
}

import sharp from 'sharp';

import {PHOTO_MAX_SIDE_PX} from '@okolica/core/reports/reportInput';

import {PHOTO_MAX_MEGAPIXELS, createRefusal} from './refusals';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 80;

function throwInvalidPhoto(): never {
  throw createRefusal('invalidPhoto');
}

/** Decodes an uploaded file and returns an upright JPEG without metadata. */
export async function reencodePhoto(file: Buffer): Promise<Buffer> {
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

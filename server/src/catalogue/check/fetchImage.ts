import {hasImageSignature} from '@okolica/core/wms/imageSignature';
import {assertNoServiceException} from '@okolica/core/wms/serviceException';
import sharp from 'sharp';

import {requestService} from '../requestService';

export interface DecodedImage {
  width: number;
  height: number;
  /** One byte per pixel, row by row. */
  alphaChannel: Buffer;
}

export async function fetchImage(url: string): Promise<DecodedImage> {
  const body = await requestService(url);
  if (!hasImageSignature(body)) {
    assertNoServiceException(body.toString());
    throw new Error('The response is not a PNG or JPEG image');
  }
  const {data, info} = await sharp(body)
    .ensureAlpha()
    .extractChannel('alpha')
    .raw()
    .toBuffer({resolveWithObject: true});
  return {width: info.width, height: info.height, alphaChannel: data};
}

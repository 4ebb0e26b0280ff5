const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** WMS services report errors as XML with status 200, so only the body tells an image from a failure. */
export function hasImageSignature(bytes: Uint8Array): boolean {
  return [PNG_SIGNATURE, JPEG_SIGNATURE].some(signature =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

import {z} from 'zod';

const MAX_TEXT_LENGTH = 500;

/** An export to an encoding without Polish letters leaves "Ja?minowa" or a replacement character. */
const ENCODING_LOSS_PATTERN = /\p{L}\?+\p{L}|\uFFFD/u;

export const limitedStringSchema = z
  .string('is empty')
  .max(MAX_TEXT_LENGTH, `is longer than ${MAX_TEXT_LENGTH} characters`);

export const textSchema = limitedStringSchema.refine(
  text => !ENCODING_LOSS_PATTERN.test(text),
  'has lost a letter. Export the file again in UTF-8',
);

import {z} from 'zod';

const MAX_TEXT_LENGTH = 500;

export const textSchema = z
  .string('is empty')
  .max(MAX_TEXT_LENGTH, `is longer than ${MAX_TEXT_LENGTH} characters`);

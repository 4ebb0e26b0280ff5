import {DESCRIPTION_LENGTH} from '@okolica/core/reports/reportInput';

import {HttpError} from '../http/HttpError';

/** Bounds the memory of decoding: a small file can declare a huge image. */
export const PHOTO_MAX_MEGAPIXELS = 16;

const {min, max} = DESCRIPTION_LENGTH;

const REFUSALS = {
  malformedBody: {
    statusCode: 400,
    pl: 'Zgłoszenie musi być formularzem multipart/form-data z polami category, description, lat, lon i opcjonalnym plikiem photo.',
    en: 'A report must be a multipart/form-data body with the fields category, description, lat, lon and an optional photo file.',
  },
  invalidKey: {
    statusCode: 400,
    pl: 'Nagłówek Idempotency-Key musi być identyfikatorem UUID.',
    en: 'The Idempotency-Key header must be a UUID.',
  },
  invalidCategory: {
    statusCode: 400,
    pl: 'Nieznana kategoria zgłoszenia.',
    en: 'The category of the report is unknown.',
  },
  invalidDescription: {
    statusCode: 400,
    pl: `Opis musi mieć od ${min} do ${max} znaków.`,
    en: `The description must have ${min} to ${max} characters.`,
  },
  invalidLocation: {
    statusCode: 400,
    pl: 'Współrzędne muszą być liczbami z kropką dziesiętną: lat od −90 do 90, lon od −180 do 180.',
    en: 'The coordinates must be numbers with a decimal point: lat from −90 to 90, lon from −180 to 180.',
  },
  invalidPhoto: {
    statusCode: 415,
    pl: 'Zdjęcie musi być nieuszkodzonym plikiem JPEG, PNG lub WebP.',
    en: 'The photo must be an undamaged JPEG, PNG or WebP file.',
  },
  photoFileTooLarge: {
    statusCode: 413,
    pl: 'Zdjęcie może mieć najwyżej 2 MB.',
    en: 'The photo can be at most 2 MB.',
  },
  tooManyPixels: {
    statusCode: 413,
    pl: `Zdjęcie może mieć najwyżej ${PHOTO_MAX_MEGAPIXELS} megapikseli.`,
    en: `The photo can have at most ${PHOTO_MAX_MEGAPIXELS} megapixels.`,
  },
  rateLimited: {
    statusCode: 429,
    pl: 'Z tej sieci wysłano zbyt wiele zgłoszeń. Spróbuj ponownie później.',
    en: 'Too many reports have come from this network. Try again later.',
  },
};

export type RefusalReason = keyof typeof REFUSALS;

export function createRefusal(reason: RefusalReason): HttpError {
  const {statusCode, ...localizedMessage} = REFUSALS[reason];
  return new HttpError(statusCode, localizedMessage);
}

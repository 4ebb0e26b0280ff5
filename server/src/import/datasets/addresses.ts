import {z} from 'zod';

import type {Dataset} from './Dataset';
import {textSchema} from './textSchema';

export const ADDRESS_ALIASES = {
  street: [
    'street',
    'street name',
    'nazwa ulicy',
    'ulica',
    'ULIC nazwa',
    'nazwa ULC',
    'ul',
    'addr:street',
  ],
  house_number: [
    'house number',
    'numer porządkowy',
    'nr porządkowy',
    'numer domu',
    'nr domu',
    'numer budynku',
    'nr budynku',
    'addr:housenumber',
    'numer',
    'number',
    'nr',
  ],
  locality: [
    'locality',
    'nazwa miejscowości',
    'miejscowość',
    'SIMC nazwa',
    'nazwa MSC',
    'miasto',
    'city',
    'addr:city',
  ],
  postcode: [
    'postcode',
    'postal code',
    'kod pocztowy',
    'PNA',
    'addr:postcode',
    'kod',
  ],
  district: [
    'district',
    'dzielnica',
    'osiedle',
    'część miejscowości',
    'sołectwo',
  ],
};

/** What a spreadsheet makes of the house number 1/3: "2024/03/01", "01.03.2024", "01.mar" or "1-Mar". */
const DATE_PATTERN =
  /^\d{4}[-/]\d\d[-/]\d\d|^\d\d?[-./]\d\d?[-./]\d{4}|^\d\d?[-.]\p{L}{3}$|^\p{L}{3}[-.]\d\d$/u;

/** A numeric column is often exported with decimals, as in "12.0". */
const houseNumberSchema = textSchema
  .refine(
    houseNumber => !DATE_PATTERN.test(houseNumber),
    'is a date. Format the column as text and enter the house number again',
  )
  .transform(houseNumber => houseNumber.replace(/^(\d+)[.,]0+$/, '$1'));

/** A spreadsheet stores 05-990 as the number 5990 when its cell has the postcode format. */
const postcodeSchema = textSchema.transform(postcode =>
  /^\d{4,5}$/.test(postcode)
    ? postcode.padStart(5, '0').replace(/^\d\d/, '$&-')
    : postcode,
);

export const addresses: Dataset = {
  table: 'addresses',
  nouns: {one: 'address', many: 'addresses'},
  geometryType: 'point',
  isNumbered: true,
  recordColumns: ['street', 'house_number', 'locality', 'postcode', 'district'],
  geometryColumns: ['location'],
  aliases: ADDRESS_ALIASES,
  requiredFields: [['house_number'], ['street', 'locality']],
  recordSchema: z
    .object({
      street: textSchema.optional(),
      house_number: houseNumberSchema,
      locality: textSchema.optional(),
      postcode: postcodeSchema.optional(),
      district: textSchema.optional(),
    })
    .refine(({street, locality}) => street ?? locality, {
      path: ['street'],
      message: 'is empty, and so is locality',
    }),
  // Repeated house numbers tell an unrecognised street column from a village without streets.
  getUniqueKey: mappedFields =>
    mappedFields.includes('street')
      ? undefined
      : {
          fields: ['locality', 'house_number'],
          advice:
            'If the file has streets, name their column with --field street=COLUMN.',
        },
};

import {foldText} from '@okolica/core/text/foldText';
import {z} from 'zod';

import type {Dataset} from './Dataset';
import {ADDRESS_ALIASES} from './addresses';
import {limitedStringSchema, textSchema} from './textSchema';

/** The categories that have an icon in the app, with their folded Polish names. */
const CATEGORIES = {
  office: ['urzad', 'urzedy', 'administracja'],
  education: ['edukacja', 'oswiata'],
  health: ['zdrowie'],
  culture: ['kultura'],
  safety: ['bezpieczenstwo'],
  sport: [],
  transport: ['komunikacja'],
};

const categorySchema = textSchema.transform(text => {
  const match = Object.entries(CATEGORIES).find(([category, names]) =>
    [category, ...names].includes(foldText(text)),
  );
  return match?.[0] ?? text;
});

/** Keeps the first address of a list, and completes one that has no scheme. */
const websiteSchema = limitedStringSchema
  .transform(text => text.replace(/(;|, ).*/, ''))
  .transform(text => (/^[a-z]+:/i.test(text) ? text : `https://${text}`))
  .pipe(
    z.url({
      protocol: /^https?$/,
      hostname: /\./,
      error: 'is not a web address',
    }),
  );

export const publicPoints: Dataset = {
  table: 'public_points',
  nouns: {one: 'public point', many: 'public points'},
  geometryType: 'point',
  isNumbered: true,
  recordColumns: [
    'name',
    'category',
    'address',
    'district',
    'phone',
    'website',
    'opening_hours',
  ],
  geometryColumns: ['location'],
  aliases: {
    name: [
      'name',
      'nazwa',
      'nazwa obiektu',
      'nazwa placówki',
      'nazwa instytucji',
    ],
    category: ['category', 'kategoria', 'rodzaj', 'typ'],
    address: ['address', 'adres'],
    street: ADDRESS_ALIASES.street,
    house_number: ADDRESS_ALIASES.house_number,
    locality: ADDRESS_ALIASES.locality,
    district: ADDRESS_ALIASES.district,
    phone: ['phone', 'telefon', 'numer telefonu', 'nr telefonu', 'tel'],
    website: [
      'website',
      'strona WWW',
      'strona internetowa',
      'adres WWW',
      'WWW',
      'strona',
      'URL',
    ],
    opening_hours: [
      'opening hours',
      'godziny otwarcia',
      'godziny pracy',
      'godziny',
    ],
  },
  requiredFields: [['name']],
  recordSchema: z
    .object({
      name: textSchema,
      category: categorySchema.optional(),
      address: textSchema.optional(),
      street: textSchema.optional(),
      house_number: textSchema.optional(),
      locality: textSchema.optional(),
      district: textSchema.optional(),
      phone: textSchema.optional(),
      website: websiteSchema.optional(),
      opening_hours: textSchema.optional(),
    })
    .transform(({street, house_number, locality, ...record}) => {
      const streetOrLocality = street ?? locality;
      const joinedAddress =
        streetOrLocality && `${streetOrLocality} ${house_number ?? ''}`.trim();
      return {...record, address: record.address ?? joinedAddress};
    }),
};

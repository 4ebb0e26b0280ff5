import {z} from 'zod';

import {latLonSchema} from '../geo/geometry';
import {measuredGeometrySchema} from '../measure/measurement';

export const PLACE_CATEGORIES = [
  'nature',
  'food',
  'culture',
  'sport',
  'children',
  'viewpoint',
  'other',
] as const;

export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const MAX_PLACE_NAME_LENGTH = 80;
export const MAX_PLACE_NOTE_LENGTH = 500;
export const PLACE_RATINGS = [1, 2, 3, 4, 5];

/** Every place is validated at start-up, so the limits of its texts are checked only on input. */
export const placeSchema = latLonSchema.extend({
  id: z.string(),
  name: z.string(),
  category: z.enum(PLACE_CATEGORIES),
  note: z.string(),
  rating: z.literal(PLACE_RATINGS).nullable(),
  geometry: measuredGeometrySchema.nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type Place = z.infer<typeof placeSchema>;

export const placeInputSchema = placeSchema
  .pick({category: true, rating: true, geometry: true})
  .extend({
    name: z.string().trim().min(1).max(MAX_PLACE_NAME_LENGTH),
    note: z.string().trim().max(MAX_PLACE_NOTE_LENGTH),
    location: latLonSchema,
  });

export type PlaceInput = z.infer<typeof placeInputSchema>;

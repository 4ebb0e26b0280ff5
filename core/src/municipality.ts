import {z} from 'zod';

import {areaGeometrySchema} from './geo/geometry';

/** `municipality.json` of a municipality directory. */
export const municipalityDetailsSchema = z.object({
  name: z.string().trim().min(1),
  attribution: z.string().trim().min(1),
  contactEmail: z.email(),
  privacyPolicyUrl: z.url({protocol: /^https$/}),
});

export const municipalitySchema = municipalityDetailsSchema.extend({
  boundary: areaGeometrySchema,
});

export type Municipality = z.infer<typeof municipalitySchema>;

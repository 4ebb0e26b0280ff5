import {z} from 'zod';

import {areaGeometrySchema, latLonSchema} from '../geo/geometry';

export const searchKindSchema = z.enum(['poi', 'plot', 'address']);

export type SearchKind = z.infer<typeof searchKindSchema>;

export const searchItemSchema = z.object({
  /** For a plot, its cadastral identifier. */
  id: z.string().min(1),
  kind: searchKindSchema,
  label: z.string().min(1),
  subtitle: z.string(),
  ...latLonSchema.shape,
  polygon: areaGeometrySchema.nullable().default(null),
  updatedAt: z.string(),

  // Addresses only.
  locality: z.string().optional(),
  postcode: z.string().optional(),
  plotId: z.string().optional(),

  // Public points only.
  category: z.string().optional(),
  address: z.string().optional(),
  phone: z.string().optional(),
  website: z.string().optional(),
  openingHours: z.string().optional(),
});

export type SearchItem = z.infer<typeof searchItemSchema>;

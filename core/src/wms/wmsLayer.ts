import {z} from 'zod';

const LOOPBACK_URL_PATTERN =
  /^http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?([/?]|$)/i;

const textSchema = z.string().trim().min(1);

const serviceUrlSchema = z
  .url({protocol: /^https?$/, abort: true})
  .refine(
    url => /^https:/i.test(url) || LOOPBACK_URL_PATTERN.test(url),
    'Phones block plain HTTP; use an https:// URL',
  );

/** The zoom level of a 512 px tile. */
const tileZoomSchema = z.int().min(0).max(22);

const featureInfoSchema = z.object({
  /** INFO_FORMAT of the GetFeatureInfo request. */
  format: textSchema,
  /** QUERY_LAYERS, when only some of `layers` are queryable. */
  layers: textSchema.optional(),
  /** The attributes that residents see, in display order. */
  attributes: z.array(z.object({name: textSchema, label: textSchema})).min(1),
});

const translationSchema = z.object({
  title: textSchema.optional(),
  group: textSchema.optional(),
  description: textSchema.optional(),
  attribution: textSchema.optional(),
  /** Labels of `featureInfo.attributes`, by attribute name. */
  attributeLabels: z.record(z.string(), textSchema).optional(),
});

/** An entry of `GET /catalogue`. Its texts are Polish; `translations.en` overrides them. */
export const wmsLayerSchema = z.object({
  id: textSchema,
  title: textSchema,
  url: serviceUrlSchema,
  layers: textSchema,
  format: z.enum(['image/png', 'image/jpeg']),
  legendUrl: serviceUrlSchema.nullable().default(null),
  additionalLegendUrls: z.array(serviceUrlSchema).optional(),
  group: textSchema.optional(),
  description: textSchema.optional(),
  attribution: textSchema.optional(),
  wmsVersion: z.enum(['1.1.1', '1.3.0']).optional(),
  styles: z.string().optional(),
  minZoom: tileZoomSchema.optional(),
  maxZoom: tileZoomSchema.optional(),
  defaultOpacity: z.number().min(0).max(1).optional(),
  thumbnailUrl: serviceUrlSchema.optional(),
  featureInfo: featureInfoSchema.optional(),
  translations: z.object({en: translationSchema.optional()}).optional(),
});

export type WmsLayer = z.infer<typeof wmsLayerSchema>;

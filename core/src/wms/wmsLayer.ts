import {z} from 'zod';

export const DEFAULT_WMS_VERSION = '1.3.0';

const LOOPBACK_URL_PATTERN =
  /^http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?([/?]|$)/i;

const textSchema = z.string().trim().min(1);

export const serviceUrlSchema = z
  .url({protocol: /^https?$/, abort: true, error: 'Expected an https:// URL'})
  .refine(
    url => /^https:/i.test(url) || LOOPBACK_URL_PATTERN.test(url),
    'Phones block plain HTTP; use an https:// URL',
  );

export const MAX_ENTRY_ZOOM = 22;

/** The zoom level of a 512 px tile. */
const tileZoomSchema = z.int().min(0).max(MAX_ENTRY_ZOOM);

export const featureInfoSchema = z.object({
  /** INFO_FORMAT of the GetFeatureInfo request. */
  format: textSchema.regex(
    /json|gml|xml|html/,
    'Expected a JSON, GML, XML or HTML media type',
  ),
  /** QUERY_LAYERS, when only some of `layers` are queryable. */
  layers: textSchema.optional(),
  /** The attributes that residents see, in display order. */
  attributes: z.array(z.object({name: textSchema, label: textSchema})).min(1),
});

export const translationSchema = z.object({
  title: textSchema.optional(),
  group: textSchema.optional(),
  description: textSchema.optional(),
  attribution: textSchema.optional(),
  /** Labels of `featureInfo.attributes`, by attribute name. */
  attributeLabels: z.record(z.string(), textSchema).optional(),
});

/** An entry of `GET /catalogue`. Its texts are Polish; `translations.en` overrides them. */
export const wmsLayerSchema = z
  .object({
    id: textSchema,
    title: textSchema,
    url: serviceUrlSchema,
    layers: textSchema,
    format: z.enum(['image/png', 'image/jpeg']),
    legendUrl: serviceUrlSchema.nullable().default(null),
    additionalLegendUrls: z.array(serviceUrlSchema).optional(),
    /** Image pixels per point in the legend images; 1 by default. */
    legendPixelRatio: z.number().min(1).max(4).optional(),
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
  })
  .refine(({minZoom = 0, maxZoom = MAX_ENTRY_ZOOM}) => minZoom <= maxZoom, {
    path: ['maxZoom'],
    error: 'Must not be less than minZoom',
  });

export type WmsLayer = z.infer<typeof wmsLayerSchema>;

export type FeatureInfoOptions = z.infer<typeof featureInfoSchema>;

export interface QueryableLayer extends WmsLayer {
  featureInfo: FeatureInfoOptions;
}

export function isQueryableLayer(layer: WmsLayer): layer is QueryableLayer {
  return layer.featureInfo !== undefined;
}

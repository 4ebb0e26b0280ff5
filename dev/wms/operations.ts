import {z} from 'zod';

import type {FeatureStore} from './FeatureStore';
import {formatCapabilities} from './documents/formatCapabilities';
import {INFO_FORMATS, formatFeatureInfo} from './documents/formatFeatureInfo';
import {formatServiceException} from './documents/formatServiceException';
import {Viewport} from './drawing/Viewport';
import {drawLegend} from './drawing/drawLegend';
import {drawMap} from './drawing/drawMap';
import {findFeaturesAt, selectShapes} from './drawing/shapes';
import {type Theme, selectLayers} from './themes/Theme';

export interface WmsResponse {
  contentType: string;
  body: string | Buffer;
}

interface Service {
  theme: Theme;
  featureStore: FeatureStore;
  origin: string;
}

type Parameters = Record<string, string | undefined>;

const numberSchema = z.coerce.number<string>();
const listSchema = z.string().transform(text => text.split(','));
const imageSizeSchema = numberSchema.int().min(1).max(4096);

const viewportSchema = z
  .object({
    CRS: z.literal('EPSG:3857'),
    BBOX: listSchema.pipe(
      z.tuple([numberSchema, numberSchema, numberSchema, numberSchema]),
    ),
    WIDTH: imageSizeSchema,
    HEIGHT: imageSizeSchema,
  })
  .transform(({BBOX, WIDTH, HEIGHT}) => new Viewport(BBOX, WIDTH, HEIGHT));

const mapSchema = z.object({
  LAYERS: listSchema,
  STYLES: z.string(),
  FORMAT: z.enum(['image/png', 'image/jpeg']),
  TRANSPARENT: z.stringbool().default(false),
});

const featureInfoSchema = z.object({
  QUERY_LAYERS: listSchema,
  INFO_FORMAT: z.enum(INFO_FORMATS),
  I: numberSchema,
  J: numberSchema,
  FEATURE_COUNT: numberSchema.default(1),
});

const legendSchema = z.object({LAYER: z.string()});

/** Gives the parameters of a WMS 1.1.1 request their 1.3.0 names. */
function normalizeParameters(parameters: Parameters): Parameters {
  const {VERSION, SRS, X, Y} = parameters;
  return VERSION === '1.1.1'
    ? {...parameters, CRS: SRS, I: X, J: Y}
    : parameters;
}

async function createResponse(
  parameters: Parameters,
  {theme, featureStore, origin}: Service,
): Promise<WmsResponse> {
  const features = await featureStore.getFeatures(theme.entry.id);

  switch (parameters.REQUEST) {
    case 'GetCapabilities':
      return {
        contentType: 'text/xml; charset=utf-8',
        body: formatCapabilities(theme, features, origin),
      };
    case 'GetMap': {
      const viewport = viewportSchema.parse(parameters);
      const {LAYERS, FORMAT, TRANSPARENT} = mapSchema.parse(parameters);
      return {
        contentType: FORMAT,
        body: await drawMap(selectLayers(theme, LAYERS), features, viewport, {
          format: FORMAT,
          isTransparent: TRANSPARENT,
        }),
      };
    }
    case 'GetLegendGraphic': {
      const {LAYER} = legendSchema.parse(parameters);
      return {
        contentType: 'image/png',
        body: await drawLegend(selectLayers(theme, [LAYER]).symbols),
      };
    }
    case 'GetFeatureInfo': {
      const {QUERY_LAYERS, INFO_FORMAT, I, J, FEATURE_COUNT} =
        featureInfoSchema.parse(parameters);
      const shapes = selectShapes(
        selectLayers(theme, QUERY_LAYERS),
        features,
        viewportSchema.parse(parameters),
      );
      const hits = findFeaturesAt(shapes, I, J).slice(0, FEATURE_COUNT);
      return {
        contentType: `${INFO_FORMAT}; charset=utf-8`,
        body: formatFeatureInfo(INFO_FORMAT, theme.entry.id, hits),
      };
    }
    default:
      throw new Error(`Unsupported REQUEST "${parameters.REQUEST ?? ''}"`);
  }
}

export function createExceptionResponse(message: string): WmsResponse {
  return {
    contentType: 'text/xml; charset=utf-8',
    body: formatServiceException(message),
  };
}

/** Like a real service, answers an invalid request with a ServiceExceptionReport. */
export async function runOperation(
  parameters: Parameters,
  service: Service,
): Promise<WmsResponse> {
  try {
    return await createResponse(normalizeParameters(parameters), service);
  } catch (error) {
    return createExceptionResponse(
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : (error as Error).message,
    );
  }
}

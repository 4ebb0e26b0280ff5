import {z} from 'zod';

import type {FeatureAttributes} from './FeatureAttributes';

const featureCollectionSchema = z.object({
  features: z.array(
    z.object({properties: z.record(z.string(), z.unknown()).nullish()}),
  ),
});

/** Lists the elements of an array. `null` and objects have no text. */
function formatValue(value: unknown): string {
  return [value]
    .flat()
    .filter(element => typeof element !== 'object')
    .map(String)
    .join(', ');
}

export function parseJsonFeatures(json: string): FeatureAttributes[] {
  const {data} = featureCollectionSchema.safeParse(JSON.parse(json));
  if (!data) {
    throw new Error('The response is not a GeoJSON FeatureCollection');
  }
  return data.features.map(({properties}) =>
    Object.entries(properties ?? {}).map(([name, value]) => ({
      name,
      value: formatValue(value),
    })),
  );
}

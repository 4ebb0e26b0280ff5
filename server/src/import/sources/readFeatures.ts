import {JSONParser} from '@streamparser/json';
import {z} from 'zod';

import {OperatorError} from '../../OperatorError';
import {RowError} from '../RowError';

/** Besides a collection's features, these cover a file that is one feature or one geometry. */
const PATHS = [
  '$.features.*',
  '$.crs',
  '$.type',
  '$.properties',
  '$.geometry',
  '$.coordinates',
];

/** PostGIS reads any other value in the place of a coordinate as 0. */
function isNumeric(value: unknown): boolean {
  return Array.isArray(value) ? value.every(isNumeric) : Number.isFinite(value);
}

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z
    .looseObject({
      type: z.string(),
      coordinates: z.custom(isNumeric, 'Expected only numbers').optional(),
    })
    .nullish(),
});

async function* parseFeatures(
  text: AsyncIterable<string>,
  root: Record<string, unknown>,
): AsyncGenerator<unknown> {
  const features: unknown[] = [];
  const parser = new JSONParser({paths: PATHS, keepStack: false});
  parser.onValue = ({key, value}) => {
    if (typeof key === 'string') {
      root[key] = value;
    } else {
      features.push(value);
    }
  };
  parser.onError = error => {
    throw error instanceof OperatorError
      ? error
      : new OperatorError(`the content is not valid JSON (${error.message}).`);
  };

  for await (const chunk of text) {
    parser.write(chunk);
    yield* features.splice(0);
  }
  if (!parser.isEnded) {
    throw new OperatorError(
      'the content is not valid JSON (it ends too early).',
    );
  }
  if (root.geometry ?? root.coordinates) {
    yield {geometry: root, ...root};
  }
}

/** Yields the validated features of a GeoJSON text. `root` receives its other members. */
export async function* readFeatures(text: AsyncIterable<string>, root = {}) {
  let rowNumber = 0;
  for await (const feature of parseFeatures(text, root)) {
    rowNumber += 1;
    const {data, error} = featureSchema.safeParse(feature);
    if (error) {
      const causes = error.issues.map(
        issue =>
          `${issue.path.join('.') || 'it'} is not valid (${issue.message})`,
      );
      throw new RowError('feature', rowNumber, `${causes.join('; ')}.`);
    }
    const {id, geometry} = data;
    const properties: Record<string, unknown> = {
      ...(id !== undefined && {id}),
      ...data.properties,
    };
    yield {rowNumber, properties, geometry};
  }
}

import {z} from 'zod';

import {OperatorError} from '../../OperatorError';
import {createFeatureSplitter} from './createFeatureSplitter';

/** The members that the import reads from a collection, a feature or a geometry. */
const memberSchema = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.looseObject({type: z.string()}).nullish(),
  type: z.string().optional(),
  coordinates: z.unknown().optional(),
  crs: z.unknown().optional(),
});

export type GeoJsonMembers = z.infer<typeof memberSchema>;

function parseMembers(text: string, subject: string): GeoJsonMembers {
  try {
    return memberSchema.parse(JSON.parse(text));
  } catch (error) {
    const cause =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : (error as Error).message;
    throw new OperatorError(`${subject} is not valid GeoJSON.\n${cause}`);
  }
}

/** Yields the features of a collection, or the one feature or geometry that `text` holds. */
export async function* readFeatures(
  text: AsyncIterable<string>,
  onRoot?: (root: GeoJsonMembers) => void,
): AsyncGenerator<GeoJsonMembers> {
  const splitter = createFeatureSplitter();
  let featureCount = 0;
  for await (const chunk of text) {
    for (const featureText of splitter.splitChunk(chunk)) {
      featureCount += 1;
      yield parseMembers(featureText, `feature ${featureCount}`);
    }
  }

  const root = parseMembers(splitter.getRootText(), 'the content');
  onRoot?.(root);
  const {type, coordinates, geometry} = root;
  if (geometry) {
    yield root;
  } else if (type && coordinates) {
    yield {geometry: {type, coordinates}};
  }
}

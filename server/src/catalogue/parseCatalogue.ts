import {
  type WmsLayer,
  featureInfoSchema,
  translationSchema,
  wmsLayerSchema,
} from '@okolica/core/wms/wmsLayer';
import {z} from 'zod';

const MAX_ENTRY_COUNT = 1000;

/** Unlike the app, refuses unknown fields: a misspelled one would be lost without notice. */
const entrySchema = wmsLayerSchema
  .safeExtend({
    featureInfo: featureInfoSchema.strict().optional(),
    translations: z
      .strictObject({en: translationSchema.strict().optional()})
      .optional(),
    // Each resident sets these three on the phone, so they are accepted and dropped.
    enabled: z.unknown().optional(),
    opacity: z.unknown().optional(),
    order: z.unknown().optional(),
  })
  .strict()
  .transform(({enabled, opacity, order, ...entry}) => entry);

const identifiedSchema = z.object({id: z.string()});

/** A JSON.parse reviver for a file written by hand: `null` and "" mean an absent field. */
function normalizeField(name: string, value: unknown): unknown {
  if (typeof value !== 'string') {
    return value ?? undefined;
  }
  const text = value
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim()
    .normalize();
  const isList = name === 'layers' || name === 'styles';
  return (isList ? text.replace(/ *, */g, ',') : text) || undefined;
}

/** Throws an error with one line for each invalid field of each entry. */
export function parseCatalogue(json: string): WmsLayer[] {
  const values: unknown = JSON.parse(json, normalizeField);
  if (!Array.isArray(values) || values.length > MAX_ENTRY_COUNT) {
    throw new Error(
      `Expected a JSON array of at most ${MAX_ENTRY_COUNT} entries`,
    );
  }

  const ids = values.map(value => identifiedSchema.safeParse(value).data?.id);
  const entries: WmsLayer[] = [];
  const problems: string[] = [];
  for (const [index, id] of ids.entries()) {
    const entryName = id ? `Entry ${index + 1} "${id}"` : `Entry ${index + 1}`;
    if (id && ids.indexOf(id) < index) {
      problems.push(
        `${entryName}, field id: Duplicate of entry ${ids.indexOf(id) + 1}`,
      );
    }
    const {data, error} = entrySchema.safeParse(values[index]);
    for (const {path, message} of error?.issues ?? []) {
      const field = path.length > 0 ? `, field ${path.join('.')}` : '';
      problems.push(`${entryName}${field}: ${message}`);
    }
    if (data) {
      entries.push(data);
    }
  }
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  return entries;
}

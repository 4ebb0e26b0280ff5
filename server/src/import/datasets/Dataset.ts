import type {z} from 'zod';

import type {SearchTables} from '../../search/tables';

/** For each field, the column names that hold it, best first. */
export type FieldAliases = Record<string, string[]>;

/** A table row without its geometry. */
export type DatasetRecord = Record<string, string | undefined>;

/** Fields whose values identify a row. */
export interface UniqueKey {
  fields: string[];
  /** What the operator can do about a duplicate. */
  advice: string;
}

export interface Dataset {
  table: Exclude<keyof SearchTables, 'imports'>;
  nouns: {one: string; many: string};
  geometryType: 'point' | 'polygon';
  /** Whether a row's `id` is its position in the file. */
  isNumbered?: boolean;
  recordColumns: string[];
  /** `area` receives the polygon, and `location` the point or a point inside the polygon. */
  geometryColumns: ('area' | 'location')[];
  aliases: FieldAliases;
  /** A file needs a column for at least one field of each group. */
  requiredFields: string[][];
  /** Takes the values of a row by field name. An empty cell is undefined. */
  recordSchema: z.ZodType<DatasetRecord>;
  getUniqueKey?: (mappedFields: string[]) => UniqueKey | undefined;
}

import {z} from 'zod';

import type {Dataset} from './Dataset';

export const boundary: Dataset = {
  table: 'boundary',
  nouns: {one: 'boundary polygon', many: 'boundary polygons'},
  geometryType: 'polygon',
  recordColumns: [],
  geometryColumns: ['area'],
  aliases: {},
  requiredFields: [],
  recordSchema: z.object({}),
};

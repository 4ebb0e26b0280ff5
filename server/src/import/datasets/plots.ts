import {parsePlotId} from '@okolica/core/search/plotId';
import {z} from 'zod';

import type {Dataset} from './Dataset';
import {textSchema} from './textSchema';

export const plots: Dataset = {
  table: 'plots',
  nouns: {one: 'plot', many: 'plots'},
  geometryType: 'polygon',
  recordColumns: ['id', 'number', 'precinct'],
  geometryColumns: ['area', 'location'],
  aliases: {
    // Beside one of the others, "id" is a row number and "teryt" the municipality's code.
    id: [
      'id działki',
      'identyfikator działki',
      'identyfikator',
      'parcel identifier',
      'parcel id',
      'plot id',
      'id',
      'teryt',
    ],
    precinct: [
      'precinct',
      'nazwa obrębu',
      'obręb nazwa',
      'obręb',
      'obręb ewidencyjny',
    ],
  },
  requiredFields: [['id']],
  recordSchema: z
    .object({
      id: textSchema.transform(id => id.replace('.ar_', '.AR_')),
      precinct: textSchema.default(''),
    })
    .transform(({id, precinct}, context) => {
      const parts = parsePlotId(id);
      if (!parts) {
        context.addIssue({
          code: 'custom',
          path: ['id'],
          message: 'is not a cadastral identifier such as 149901_1.0007.1234/5',
        });
        return z.NEVER;
      }
      const isPrecinctNamed = /\p{L}/u.test(precinct);
      return {
        id,
        number: parts.plotNumber,
        precinct: isPrecinctNamed ? precinct : parts.precinctNumber,
      };
    }),
  getUniqueKey: () => ({
    fields: ['id'],
    advice: 'A plot with several parts must be one MultiPolygon.',
  }),
};

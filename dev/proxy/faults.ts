import {z} from 'zod';

/** GET returns the active faults; PATCH changes those of the endpoints that it names. */
export const FAULTS_PATH = '/_faults';

export const endpointSchema = z.enum([
  'catalogue',
  'search',
  'searchIndex',
  'reports',
]);

export const faultSchema = z.enum([
  'none',
  'refuse',
  'serverError',
  'rateLimit',
  'offline',
  'hang',
  'slow',
  'dropResponse',
  'loginPage',
  'malformed',
  'oversized',
]);

export type Endpoint = z.infer<typeof endpointSchema>;
export type Fault = z.infer<typeof faultSchema>;
export type Faults = Record<Endpoint, Fault>;

export const NO_FAULTS: Faults = {
  catalogue: 'none',
  search: 'none',
  searchIndex: 'none',
  reports: 'none',
};

export const WMS_FAULTS = [
  'none',
  'serverError',
  'hang',
  'notFound',
  'intermittentNotFound',
  'rateLimit',
  'redirect',
  'xmlException',
  'slow',
] as const;

export type WmsFault = (typeof WMS_FAULTS)[number];

/** An element of the response to `GET /layers`. */
export interface LayerFault {
  id: string;
  title: string;
  fault: WmsFault;
}

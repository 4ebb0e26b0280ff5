import {z} from 'zod';

import {type AreaGeometry, isInsideArea} from '../geo/geometry';
import {
  type CoordinateFormat,
  type CoordinatePair,
  convertToPair,
  convertToPoint,
} from './coordinatePair';
import {parseCoordinate} from './parseCoordinate';

/** The issue messages of `coordinateInputSchema`. */
export const coordinateErrorSchema = z.enum([
  'required',
  'notANumber',
  'tooManyDecimals',
  'latitudeRange',
  'longitudeRange',
  'cs92Range',
  'cs2000',
]);

export type CoordinateError = z.infer<typeof coordinateErrorSchema>;

const ERRORS = coordinateErrorSchema.enum;
const MAX_DECIMAL_COUNT = 7;

/** About 1 cm in both formats. */
const DECIMAL_COUNTS = {wgs84: MAX_DECIMAL_COUNT, cs92: 2};

const numberSchema = z
  .string()
  .trim()
  .min(1, ERRORS.required)
  .transform((text, context) => {
    const coordinate = parseCoordinate(text);
    if (!coordinate) {
      context.addIssue(ERRORS.notANumber);
      return z.NEVER;
    }
    return coordinate;
  })
  .refine(
    ({decimalCount}) => decimalCount <= MAX_DECIMAL_COUNT,
    ERRORS.tooManyDecimals,
  )
  .transform(({value}) => value);

const metersSchema = numberSchema
  .refine(value => value < 5_000_000 || value >= 9_000_000, {
    error: ERRORS.cs2000,
    abort: true,
  })
  .refine(value => value >= 100_000 && value <= 950_000, ERRORS.cs92Range);

/** Turns the text of the two fields into a WGS84 point. */
export const coordinateInputSchema = z
  .discriminatedUnion('format', [
    z.object({
      format: z.literal('wgs84'),
      north: numberSchema.refine(
        value => Math.abs(value) <= 90,
        ERRORS.latitudeRange,
      ),
      east: numberSchema.refine(
        value => Math.abs(value) <= 180,
        ERRORS.longitudeRange,
      ),
    }),
    z.object({
      format: z.literal('cs92'),
      north: metersSchema,
      east: metersSchema,
    }),
  ])
  .transform(convertToPoint);

export type CoordinateInput = z.input<typeof coordinateInputSchema>;

export function formatInput({
  format,
  north,
  east,
}: CoordinatePair): CoordinateInput {
  const formatValue = (value: number) =>
    value.toFixed(DECIMAL_COUNTS[format]).replace(/\.?0+$/, '');
  return {format, north: formatValue(north), east: formatValue(east)};
}

/** Returns `null` when `input` is invalid or has no equivalent in `format`. */
export function convertInput(
  input: CoordinateInput,
  format: CoordinateFormat,
): CoordinateInput | null {
  const point = coordinateInputSchema.safeParse(input).data;
  const pair = point && convertToPair(point, format);
  return pair ? formatInput(pair) : null;
}

export function swapAxes(input: CoordinateInput): CoordinateInput {
  return {...input, north: input.east, east: input.north};
}

function isInputInsideArea(
  input: CoordinateInput,
  area: AreaGeometry,
): boolean {
  const point = coordinateInputSchema.safeParse(input).data;
  return point !== undefined && isInsideArea(point, area);
}

/** Whether `input` lies in `area` only after its axes are swapped. */
export function hasSwappedAxes(
  input: CoordinateInput,
  area: AreaGeometry,
): boolean {
  return (
    !isInputInsideArea(input, area) && isInputInsideArea(swapAxes(input), area)
  );
}

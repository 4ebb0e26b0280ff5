import type {z} from 'zod';

/** Returns `undefined` when `text` is absent, is not JSON or does not match `schema`. */
export function parseStoredValue<Value>(
  text: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (text === undefined) {
    return undefined;
  }
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

import { z } from 'zod';

/** Makes an optional `schema` read null and the empty string as an omitted value. */
export function allowEmpty<Schema extends z.ZodType>(
  schema: Schema,
): ReturnType<typeof z.preprocess<unknown, Schema, z.input<Schema>>> {
  return z.preprocess((value) => (value === null || value === '' ? undefined : value), schema);
}

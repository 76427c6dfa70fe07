import * as z from 'zod';

const known = new WeakMap<z.ZodType, z.ZodType>();

/** The same schema as generated code, made on first use. */
export const compiled = <Schema extends z.ZodType>(schema: Schema) => {
  if (!known.has(schema)) {
    known.set(schema, z.compile(schema));
  }
  return known.get(schema) as Schema;
};

import * as z from 'zod';

const cache = new WeakMap<z.ZodType, z.ZodType>();

/** The same schema as generated code, made on first use. */
export const compiled = <Schema extends z.ZodType>(schema: Schema) => {
  if (!cache.has(schema)) {
    cache.set(schema, z.compile(schema));
  }
  return cache.get(schema) as Schema;
};

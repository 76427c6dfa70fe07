/** A loader hook. The source imports JSON as bundlers allow, without the attribute that Node asks for. */
export const resolve = async (specifier, context, next) => {
  const resolved = await next(specifier, context);
  return resolved.url.endsWith('.json')
    ? {...resolved, importAttributes: {type: 'json'}}
    : resolved;
};

/** Works something out once for an object that never changes, such as an index of the knowledge. */
export const oncePer = <Source extends object, Result>(build: (source: Source) => Result) => {
  const results = new WeakMap<Source, Result>();
  return (source: Source) => {
    let result = results.get(source);
    if (result === undefined) {
      result = build(source);
      results.set(source, result);
    }
    return result;
  };
};

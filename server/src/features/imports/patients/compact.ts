// The reader holds half a million people at once, and V8 leaves room to grow in whatever was built
// piece by piece. These copies have none, and must not be changed.

const NONE: never[] = [];

export const compactList = <Item>(list: Item[]) => (list.length > 0 ? list.slice() : NONE);

/** For plain data. It drops the fields that are undefined. */
export const compactRecord = <Fields extends object>(record: Fields): Fields => {
  const copy = JSON.parse(JSON.stringify(record));
  for (const key of Object.keys(copy)) {
    if (Array.isArray(copy[key])) {
      copy[key] = compactList(copy[key]);
    }
  }
  return copy;
};

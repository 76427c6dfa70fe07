const keyOf = (part: string) => part.trim().toLowerCase();

export const isSameText = (one: string, other: string) => keyOf(one) === keyOf(other);

export const withoutRepeats = (parts: readonly string[]) =>
  parts.filter((part, index) => parts.findIndex(other => isSameText(part, other)) === index);

/** A list that is kept, typed and printed as one text. */
const textList = (mark: string, joiner: string) => {
  const split = (text: string) =>
    text
      .split(mark)
      .map(part => part.trim())
      .filter(Boolean);
  const join = (parts: readonly string[]) => parts.join(joiner);
  const has = (text: string, part: string) => split(text).some(each => isSameText(each, part));
  return {
    split,
    join,
    has,
    add: (text: string, more: string) =>
      join([...split(text), ...split(more).filter(part => !has(text, part))]),
    remove: (text: string, part: string) =>
      join(split(text).filter(each => !isSameText(each, part))),
  };
};

/** After a comma, the "no" or "r/o" of one diagnosis would be read as covering the next. */
export const diagnosisList = textList(';', '; ');
export const adviceList = textList('\n', '\n');

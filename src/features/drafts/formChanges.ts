import type {KeptForm} from './keptForms';

type Fields = Record<string, unknown>;
type Changes = Pick<KeptForm, 'before' | 'typed'>;

export const isSame = (one: unknown, other: unknown) =>
  JSON.stringify(one) === JSON.stringify(other);

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isTextList = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every(each => typeof each === 'string');

/** Nothing if the form is as it opened. */
export const findChanges = (opened: Fields, values: Fields): Changes | undefined => {
  const names = Object.keys(values).filter(name => !isSame(opened[name], values[name]));
  const pick = (fields: Fields) => Object.fromEntries(names.map(name => [name, fields[name]]));
  return names.length > 0 ? {before: pick(opened), typed: pick(values)} : undefined;
};

const applyChange = (current: unknown, before: unknown, typed: unknown): unknown => {
  if (isSame(before, typed)) {
    return current;
  }
  if (isTextList(current) && isTextList(before) && isTextList(typed)) {
    const isRemoved = (text: string) =>
      before.includes(text) && !(current.includes(text) && typed.includes(text));
    return [...new Set([...current, ...typed])].filter(text => !isRemoved(text));
  }
  return isFields(current) && isFields(before) && isFields(typed)
    ? applyChanges(current, {before, typed})
    : typed;
};

/** Applies only what the user changed, so that what others have changed since then survives. */
export const applyChanges = (current: Fields, {before, typed}: Changes): Fields =>
  Object.fromEntries(
    Object.keys({...current, ...typed}).map(name => [
      name,
      applyChange(current[name], before[name], typed[name]),
    ]),
  );

/** The record's newer values that `applyChanges` would replace, since both changed the same field. */
export const findConflicts = (current: Fields, {before, typed}: Changes): unknown[] =>
  Object.keys(typed).flatMap(name => {
    const [now, was, wanted] = [current[name], before[name], typed[name]];
    if (isSame(was, wanted) || isSame(was, now) || isSame(now, wanted) || isTextList(now)) {
      return [];
    }
    return isFields(now) && isFields(was) && isFields(wanted)
      ? findConflicts(now, {before: was, typed: wanted})
      : [now];
  });

/** The changes that the form still holds, if any. */
export const findRemaining = <Kept extends Changes>(kept: Kept, values: Fields) => {
  const held = Object.entries(kept.typed).filter(([name, value]) => isSame(values[name], value));
  return held.length > 0 ? {...kept, typed: Object.fromEntries(held)} : undefined;
};

import {soundOf, splitWords} from './spelling';

const UNIT_OR_JOINER = /^(mg|mcg|gm?|ml|iu|w|v|and|with)$/;

/** The composition, where the medicine's name does not already say all of it. */
export const genericNameOf = (name: string, composition?: string | null) => {
  const said = new Set(splitWords(name).map(soundOf));
  const isSaid = (word: string) => UNIT_OR_JOINER.test(word) || said.has(soundOf(word));
  return composition && !splitWords(composition).every(isSaid) ? composition : null;
};

import type {Lexicon} from './lexicon';
import {remember} from './remember';
import {countSlips, soundOf} from './spelling';

/**
 * An allergy is read generously, since a miss is worse than a question. A medicine's name is read
 * strictly, since an unlisted medicine often differs from a listed one by a letter or two.
 */
export type Reading = 'allergy' | 'medicine';

const LETTERS_NEEDED_FOR_SLIPS = {allergy: [5, 8, 12], medicine: [6, 11]};
const LETTERS_NEEDED_IN_BRAND = {allergy: 5, medicine: 9};
const LETTERS_NEEDED_IN_GENERIC = 5;
const CONSONANTS_NEEDED_BY_EAR = 5;

/** People misspell vowels, while real names differ in consonants: gemifloxacin, gatifloxacin. */
const consonantsOf = remember(sound =>
  sound
    .replace(/[aeiouh]/g, '')
    .replace(/^x|[sz]/g, 'c')
    .replace(/x/g, 'cc'),
);

/** Wrong vowels, one letter left out or two swapped. */
const isPlainMisspelling = (sound: string, key: string) =>
  (consonantsOf(sound) === consonantsOf(key) && countSlips(sound, key) <= 2) ||
  (countSlips(sound, key) === 1 &&
    (sound.length < key.length || [...sound].sort().join() === [...key].sort().join()));

const sharesStart = (sound: string, key: string) =>
  (sound.length >= 5 && key.startsWith(sound)) || (key.length >= 8 && sound.startsWith(key));

/** As "ciprofloxin" lacks a syllable of ciprofloxacin. */
const lacksSyllable = (sound: string, key: string) =>
  sound.length > 6 &&
  key.length === sound.length + 2 &&
  [...key].some((_, at) => at > 2 && key.slice(0, at) + key.slice(at + 2) === sound);

/** Spelt by ear, as "ogmentin" and "pinsilin" are. */
const soundsAlike = (sound: string, key: string) =>
  consonantsOf(key).length >= CONSONANTS_NEEDED_BY_EAR &&
  consonantsOf(sound) === consonantsOf(key) &&
  countSlips(sound, key) <= (sound[0] === key[0] ? 3 : 2);

/** The keys of the listed names nearest to a word. A medicine gets none unless one is nearest. */
export const findMisspelt = (word: string, lexicon: Lexicon, reading: Reading) => {
  const sound = soundOf(word);
  const isAllergy = reading === 'allergy';
  const {length} = isAllergy ? word : sound;
  const allowed = LETTERS_NEEDED_FOR_SLIPS[reading].filter(size => length >= size).length;
  const slipsFrom = (key: string) => {
    if (isAllergy && sharesStart(sound, key)) {
      return 1;
    }
    const startsDifferently = key[0] !== sound[0];
    if (
      Math.abs(key.length - sound.length) > 3 ||
      (startsDifferently && !isAllergy && allowed < 2)
    ) {
      return Infinity;
    }
    const isGeneric = lexicon.genericKeys.has(key);
    if (key.length < (isGeneric ? LETTERS_NEEDED_IN_GENERIC : LETTERS_NEEDED_IN_BRAND[reading])) {
      return Infinity;
    }
    const slips = countSlips(sound, key) + Number(startsDifferently);
    if (soundsAlike(sound, key) || (isGeneric && lacksSyllable(sound, key))) {
      return isAllergy ? Math.min(slips, allowed) : slips;
    }
    return slips <= (isAllergy && isGeneric ? 2 : 1) ? slips : Infinity;
  };

  let nearest: string[] = [];
  let fewest = allowed;
  for (const key of allowed > 0 ? lexicon.terms.keys() : []) {
    const slips = slipsFrom(key);
    if (slips < fewest) {
      [nearest, fewest] = [[key], slips];
    } else if (slips === fewest) {
      nearest.push(key);
    }
  }
  const keyByTerm = new Map(nearest.reverse().map(key => [lexicon.terms.get(key), key]));
  return keyByTerm.size > 1 && reading === 'medicine'
    ? []
    : [...keyByTerm.values()].map(key => ({key, isGuess: !isPlainMisspelling(sound, key)}));
};

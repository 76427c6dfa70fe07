import {remember} from './remember';
import {isNumber, splitLabel} from './searchTerms';
import {countSlips, soundOf} from './spelling';

/** Where an entry holds a word. */
export const FIELD = {head: 0, name: 1, other: 2} as const;

type Field = (typeof FIELD)[keyof typeof FIELD];

/** The positions of the entries that hold a word, for each field. */
type Postings = {word: string; sound?: string; byField: [number[], number[], number[]]};

const TERMS_KEPT = 24;
const FIELDS = Object.values(FIELD);
const FIELD_SCORES = [30, 16, 14] as const;
const SCORES = {whole: 70, wholeAndShort: 60, start: 50, sound: 25, slip: 12, twoSlips: 1};
const ALIKE_INITIALS: Record<string, string> = {f: 'p', p: 'f', c: 'k', k: 'c', s: 'c'};

const scoreMisspelt = (sound: string, postings: Postings) => {
  postings.sound ??= soundOf(postings.word);
  const other = postings.sound;
  if (other.startsWith(sound)) {
    return SCORES.sound;
  }
  const allowed = sound.length >= 8 ? 2 : 1;
  const slips = countSlips(sound, other.slice(0, sound.length));
  if (slips > allowed + 1) {
    return 0;
  }
  // A dropped or doubled letter moves the place where the typed part ends.
  const fewest = Math.min(
    slips,
    countSlips(sound, other.slice(0, sound.length + 1)),
    countSlips(sound, other.slice(0, sound.length - 1)),
  );
  if (fewest > allowed) {
    return 0;
  }
  return fewest === 1 ? SCORES.slip : SCORES.twoSlips;
};

/** Misspellings are tried only for a term that starts no word, so look-alikes stay out of sight. */
const matchWords = (term: string, byInitial: Map<string, Postings[]>) => {
  const initial = term.charAt(0);
  const candidates = byInitial.get(initial) ?? [];
  const started = candidates.filter(({word}) => word.startsWith(term));
  if (started.length > 0 || term.length < 4 || isNumber(term)) {
    const whole = term.length > 2 ? SCORES.whole : SCORES.wholeAndShort;
    const words = started.map(postings => ({
      postings,
      score: postings.word === term ? whole : SCORES.start,
    }));
    return {words, isMisspelt: false};
  }
  const sound = soundOf(term);
  const words = [...candidates, ...(byInitial.get(ALIKE_INITIALS[initial] ?? '') ?? [])]
    .map(postings => ({postings, score: scoreMisspelt(sound, postings)}))
    .filter(({score}) => score > 0);
  return {words, isMisspelt: true};
};

/** An inverted index from words to the positions of a list's entries. */
export const createWordIndex = (size: number) => {
  const byWord = new Map<string, Postings>();
  const byInitial = new Map<string, Postings[]>();
  const postingsOf = (word: string) => {
    let postings = byWord.get(word);
    if (!postings) {
      postings = {word, byField: [[], [], []]};
      byWord.set(word, postings);
      const sameInitial = byInitial.get(word.charAt(0)) ?? [];
      byInitial.set(word.charAt(0), sameInitial);
      sameInitial.push(postings);
    }
    return postings;
  };

  const addWord = (word: string, field: Field, at: number) =>
    postingsOf(word).byField[field].push(at);

  // Forms, ingredients and synonyms repeat across thousands of medicines, so each is split once.
  const phrases = new Map<string, Postings[]>();
  const addPhrase = (phrase: string, at: number) => {
    const words = phrases.get(phrase) ?? splitLabel(phrase).map(postingsOf);
    phrases.set(phrase, words);
    words.forEach(postings => postings.byField[FIELD.other].push(at));
  };

  // Plain loops: a first letter matches thousands of entries, and this runs on each keystroke.
  const find = (term: string) => {
    const scores = new Uint8Array(size);
    const isWhole = new Uint8Array(size);
    const isHead = new Uint8Array(size);
    const {words, isMisspelt} = matchWords(term, byInitial);
    for (const {postings, score} of words) {
      for (const field of FIELDS) {
        const [whole, head] = [Number(postings.word === term), Number(field === FIELD.head)];
        for (const at of postings.byField[field]) {
          scores[at] = Math.max(scores[at] ?? 0, score + FIELD_SCORES[field]);
          isWhole[at] ||= whole;
          isHead[at] ||= head;
        }
      }
    }
    return {scores, isWhole, isHead, isMisspelt};
  };

  // Each keystroke looks up the whole line's terms again. Nothing may be added after that.
  return {addWord, addPhrase, find: remember(find, TERMS_KEPT)};
};

import {remember} from '../../medicines/remember';
import {type ClauseKind, hasKind} from './clause';
import {isPlainAdvice} from './isPlainAdvice';
import {isWhollyRead, parseClauses} from './parseClauses';

type Phrase = {text: string; isAdvice: boolean};

// A point or comma inside a number does not end a phrase.
const SENTENCE = /(?:[^.;।\n]|\.(?=\S))+/g;
const PHRASE = /(?:[^,]|,(?=\d))+/g;
const TRAILING_ADVICE = /^(.+?) (?:(with .+)|and (.+)|\((.+)\)|- (.+))$/i;
const CONDITION =
  /^(if|when|in case of) (?!need|req|necessary)|(होने पर|आने पर| तो|(hone|aane) (par|pe)|(ho|aaye) to)$/i;
const ADVICE_ON_TAKING =
  /^(take with|give with|with|in|on|over|swallow|chew|mix|dissolve) |(साथ|saa?th)( \S+)?$/i;
const OPENS_WITH_TAKING = /^(take|give|apply|max|at most|not more|do not exceed)/i;
const MANNER_KINDS: ClauseKind[] = ['advice', 'food', 'route', 'site', 'side', 'symptoms', 'and'];

const holdsOnly = (text: string, kinds: ClauseKind[]) =>
  isWhollyRead(text) && parseClauses(text).clauses.every(({kind}) => kinds.includes(kind));

/** "If vomiting, stop" stays one phrase: its condition governs the advice, not the dose. */
const splitPhrases = (sentence: string) => {
  const phrases: string[] = [];
  for (const text of (sentence.match(PHRASE) ?? []).map(part => part.trim()).filter(Boolean)) {
    const isConsequence = CONDITION.test(phrases.at(-1) ?? '') && !isWhollyRead(text);
    phrases.push(isConsequence ? `${phrases.pop()}, ${text}` : text);
  }
  return phrases;
};

const separateTrailingAdvice = (text: string): Phrase[] => {
  const [, head = '', ...tails] = (!isWhollyRead(text) && TRAILING_ADVICE.exec(text)) || [];
  const tail = tails.find(Boolean);
  return tail && isWhollyRead(head) && isPlainAdvice(tail) && !CONDITION.test(head)
    ? [
        {text: head, isAdvice: false},
        {text: tail, isAdvice: true},
      ]
    : [{text, isAdvice: false}];
};

/** Marks the doctor's own advice in a sentence, and leaves the rest for the grammar. */
const separateAdvice = (sentence: string) => {
  const phrases: Phrase[] = [];
  for (const text of splitPhrases(sentence)) {
    const last = phrases.at(-1);
    // "Avoid tea, coffee" and "not on the face, on the scalp" are each one piece of advice.
    if (last?.isAdvice && !holdsOnly(text, ['advice']) && isPlainAdvice(text)) {
      last.text += `, ${text}`;
    } else if (!isWhollyRead(text) && isPlainAdvice(text)) {
      phrases.push({text, isAdvice: true});
    } else {
      phrases.push(...separateTrailingAdvice(text));
    }
  }
  return phrases;
};

const isAboutOtherThing = (phrase?: Phrase) =>
  phrase?.isAdvice && !ADVICE_ON_TAKING.test(phrase.text);

/** In "check BP, weekly" or "Monday - blood test" the timing may be the advice's own. */
const findSharedTiming = (sentences: Phrase[][]) =>
  sentences.flat().find(({text, isAdvice}, index, phrases) => {
    const [before, after] = [phrases[index - 1], phrases[index + 1]];
    if (isAdvice || holdsOnly(text, MANNER_KINDS) || OPENS_WITH_TAKING.test(text)) {
      return false;
    }
    const datesNextPhrase =
      hasKind(parseClauses(text).clauses, 'repeat') &&
      sentences.every(([first]) => first !== after);
    return (
      isAboutOtherThing(before) ||
      (isAboutOtherThing(after) && (datesNextPhrase || isPlainAdvice(`${text} ${after?.text}`)))
    );
  });

/** Unlike a dose or a frequency, instructions may hold advice that is simply printed. */
export const parseInstructions = remember(text => {
  if (isWhollyRead(text)) {
    return parseClauses(text);
  }
  const sentences = (text.match(SENTENCE) ?? []).map(separateAdvice);
  const textsOf = (isAdvice: boolean) =>
    sentences.flat().flatMap(phrase => (phrase.isAdvice === isAdvice ? phrase.text : []));
  const directions = textsOf(false).join(', ');
  const advice = directions ? textsOf(true).join('. ') : text.trim();
  const {clauses, rest} = parseClauses(directions);
  return {
    clauses: advice ? clauses.concat({kind: 'advice', text: advice}) : clauses,
    rest: rest || (findSharedTiming(sentences)?.text ?? ''),
  };
});

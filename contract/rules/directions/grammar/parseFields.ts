import type {TypedDirections} from '../../../schemas/prescriptions';
import {remember} from '../../medicines/remember';
import {isPlainAdvice} from './isPlainAdvice';
import {parseClauses} from './parseClauses';
import {tokenise} from './tokenise';

// A point or comma inside a number does not end a phrase.
const SENTENCE = /(?:[^.;।\n]|\.(?=\S))+/g;
const PHRASE = /(?:[^,]|,(?=\d))+/g;
const TRAILING_ADVICE = /^(.+?) (?:(with .+)|and (.+)|\((.+)\)|- (.+))$/i;

const isWhollyRead = (text: string) => parseClauses(text).rest === '';

const isStandardAdvice = (text: string) =>
  isWhollyRead(text) && parseClauses(text).clauses.every(({kind}) => kind === 'advice');

/** Takes the doctor's own advice out of a sentence, and leaves the rest for the grammar. */
const separateAdvice = (sentence: string) => {
  const directions: string[] = [];
  const advice: string[] = [];
  let followsAdvice = false;
  for (const phrase of (sentence.match(PHRASE) ?? []).map(part => part.trim()).filter(Boolean)) {
    // "Avoid tea, coffee" and "not on the face, on the scalp" are each one piece of advice.
    const continuesAdvice: boolean =
      followsAdvice && !isStandardAdvice(phrase) && isPlainAdvice(phrase);
    followsAdvice = continuesAdvice || (!isWhollyRead(phrase) && isPlainAdvice(phrase));
    if (followsAdvice) {
      advice.push(continuesAdvice ? `${advice.pop()}, ${phrase}` : phrase);
      continue;
    }
    const [, head = '', ...tails] = (!isWhollyRead(phrase) && TRAILING_ADVICE.exec(phrase)) || [];
    const tail = tails.find(Boolean);
    const endsInAdvice = tail && isWhollyRead(head) && isPlainAdvice(tail);
    directions.push(endsInAdvice ? head : phrase);
    advice.push(...(endsInAdvice ? [tail] : []));
  }
  return {directions, advice};
};

const parseInstructions = remember(text => {
  if (isWhollyRead(text)) {
    return parseClauses(text);
  }
  const sentences = (text.match(SENTENCE) ?? []).map(separateAdvice);
  const {clauses, rest} = parseClauses(sentences.flatMap(({directions}) => directions).join(', '));
  const isAllAdvice = sentences.every(({directions}) => directions.length === 0);
  const advice = isAllAdvice ? text.trim() : sentences.flatMap(part => part.advice).join('. ');
  return {clauses: advice ? clauses.concat({kind: 'advice', text: advice}) : clauses, rest};
});

/** "Apply over the knee" names a place that no list could hold. */
const parseDose = remember(text => {
  const [, apply = '', place] = /^(apply) ((?:on|over|to) .+)$/i.exec(text) ?? [];
  return place && !isWhollyRead(text) && isPlainAdvice(place)
    ? {clauses: parseClauses(apply).clauses.concat({kind: 'advice', text: place}), rest: ''}
    : parseClauses(text);
});

/** "101", "1 0 1" and "ON" are frequencies only where they fill the field. */
const parseFrequency = remember(text => {
  const tokens = tokenise(text);
  const joined = tokens.join('');
  const isPattern =
    tokens.length === 1
      ? /^([01]{3}|[0-2](,[0-2]){2}|[0-2](\.[0-2]){2})$/.test(joined)
      : /^[0-2]( [0-2]){2,3}$/.test(tokens.join(' '));
  if (isPattern) {
    return parseClauses([...joined.replace(/[,.]/g, '')].join('-'));
  }
  return parseClauses(joined === 'on' ? 'at night' : text);
});

/** The clauses of each typed field, and the first words that were not understood. */
export const parseFields = ({
  dose,
  frequency,
  instructions = '',
}: Pick<TypedDirections, 'dose' | 'frequency'> & {instructions?: string}) => {
  const parsed = [parseDose(dose), parseFrequency(frequency), parseInstructions(instructions)];
  return {
    fields: parsed.map(({clauses}) => clauses),
    unknownWords: parsed.find(({rest}) => rest)?.rest,
  };
};

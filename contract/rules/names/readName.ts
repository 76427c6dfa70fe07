import {remember} from '../medicines/remember';
import {nameWords} from '../patients/searchKeys';
import {isGivenName} from './givenNames';
import {type NameWord, soundsLikeOneOf, toNameWord, WORDS_OF_A_CLINIC} from './nameWord';
import {toLatin} from './toLatin';

export type Name = {
  /** One way to read it, or two: "Sri Devi" may have a title, and "Md" may be initials. */
  readings: NameWord[][];
  /** "Baby of Sita": the words are the mother's. */
  isUnnamedBaby: boolean;
  hasChildTitle: boolean;
  /** "Mrs Sachin Jadhav": the words may be her husband's. */
  hasWifeTitle: boolean;
  /** What tells "Twin 1" from "Twin 2". */
  number: string;
  /** Whose wife or child this is, which tells "Sunita W/O Ram" from "Sunita W/O Shyam". */
  relative?: {isHusband: boolean; words: NameWord[]};
};

const MAX_WORDS = 8;

const TITLE =
  /^(?:mrs?|ms|miss|mister|master|mast|mstr|dr|doctor|prof|smt|sh?r(?:i|ee)math?i|sushri|sh|kum|km|ku|sau|sow|chi|late|thiru|thirumathi|tmt|janab|adv|er|capt|col|maj|lt|sr|fr|rev|pt)$/;
const TITLE_OR_NAME =
  /^(?:sh?r(?:i|ee)|kumari|baby|bebi|selvi|selvan|haji|hafiz|maulana|pandit|sardar|sister|father)$/;
const CHILD_TITLE = /^(?:baby|bebi|master|mast|mstr)\b/;
const WIFE_TITLE = /^(?:mrs|smt|sh?r(?:i|ee)math?i|sau|sow|tmt|thirumathi) /;
const BABY_OF =
  /^(?:(?:baby|bebi|newborn|child|son|daughter)(?: boy| girl)? (?:of|oph|o)|(?:baby )?b o|bo) | (?:k[ai] (?:bach+h?a|bachch+[ai]|bet[ai]|bebi|shishu))$/;
const RELATIVE = / (?:[wsdch] o|(?:wife|son|daughter|care) of|patni|putra|putri) /;
const HUSBAND = /^ (?:w|patni)/;
const CARE_OF = /^ [ch]/;
const TWIN = /\btwin(?: ([ab]|i+|one|two)\b)?|\b(ii+|first|second)\b|\b(i)$/g;
const TWIN_NUMBERS: Record<string, string> = {a: '1', i: '1', one: '1', first: '1', iii: '3'};

const ABBREVIATIONS = new Map([
  ...['md', 'mohd', 'mhd', 'muhd', 'moh'].map(short => [short, 'mohammed'] as const),
  ['sk', 'shaikh'],
  ['kr', 'kumar'],
  ['pd', 'prasad'],
  ['ch', 'chandra'],
  ['abd', 'abdul'],
]);
const NO_VOWEL = /^[b-df-hj-np-tv-xz]{2,3}$/;
const MAY_BE_INITIALS = /^(?:[a-z]{2}|[a-z][b-df-hj-np-tv-xz]{2,3})$/;
const WITH_ENDING =
  /^(.{3,}?)(kumari?|bhai|b[ae]h[ae]?n|ben|bai|devi|lal|prasad|chandra|rao|singh|sinh|ji)$/;

/** Words that one record of a person has and the next leaves out. */
export const isOptional =
  soundsLikeOneOf(`kumar kumari devi bai ben behn bahen behen bhai lal prasad
  chandra rao singh kaur ji amma ammal garu sahab saheb begum begam bano banu bibi bi khatun mohammed syed`);

const expand = remember(word => {
  const whole = ABBREVIATIONS.get(word) ?? word;
  const parts = NO_VOWEL.test(whole) ? [...whole] : WITH_ENDING.exec(whole)?.slice(1);
  return (parts ?? [whole]).map(toNameWord);
}, WORDS_OF_A_CLINIC);

const asWritten = (word: string) =>
  (MAY_BE_INITIALS.test(word) ? [...word] : [ABBREVIATIONS.get(word) ?? word]).map(toNameWord);

export const spell = (words: NameWord[] = []) => words.map(({spelling}) => spelling).join(' ');

const dropLeading = (words: string[], isTitle: (word: string) => boolean) =>
  words.slice(words.findIndex(word => !isTitle(word)));

const split = (text: string) => text.split(' ').filter(Boolean).slice(0, MAX_WORDS);

const usualReading = (text: string) =>
  dropLeading(split(text), word => TITLE.test(word) || TITLE_OR_NAME.test(word)).flatMap(expand);

const relativeOf = (text: string) => {
  const [relation] = RELATIVE.exec(text) ?? [];
  return relation && !CARE_OF.test(relation)
    ? {isHusband: HUSBAND.test(relation), words: usualReading(text.split(RELATIVE)[1] ?? '')}
    : undefined;
};

const readingsOf = (text: string) => {
  const [own = '', ...relatives] = text.split(RELATIVE);
  const usual = usualReading(own);

  const all = split([own, ...relatives].join(' '));
  const literal = dropLeading(
    all,
    // "MS Rao" may be M. S. Rao.
    word => TITLE.test(word) && (word.length > 2 || all.length > 2),
  ).flatMap(asWritten);

  return spell(literal) === spell(usual) ? [usual] : [usual, literal];
};

/** A name's words in Latin letters, without its titles. */
export const readName = remember((written): Name => {
  const words = nameWords(written.replace(/(\d)(?:st|nd|rd)\b/gi, '$1'));
  const numbers = words.filter(word => word < 'a');
  const text = words
    .filter(word => word >= 'a')
    .map(toLatin)
    .join(' ')
    .replace(TWIN, (_all, ...[letter, word, last]: (string | undefined)[]) => {
      const mark = letter ?? word ?? last;
      numbers.push(mark ? (TWIN_NUMBERS[mark] ?? '2') : '');
      return '';
    })
    .trim();
  const isUnnamedBaby = BABY_OF.test(text) || /['’]s baby$/i.test(written);
  const readings = readingsOf(
    isUnnamedBaby ? text.replace(BABY_OF, '').replace(/s baby$/, '') : text,
  );
  return {
    readings: isUnnamedBaby ? readings.map(each => [...each, toNameWord('baby')]) : readings,
    isUnnamedBaby,
    hasChildTitle: CHILD_TITLE.test(text),
    hasWifeTitle: WIFE_TITLE.test(text),
    number: numbers.join(''),
    relative: relativeOf(text),
  };
});

export const isOneWord = ({readings}: Name) => readings.every(words => words.length < 2);

/** "Baby of Sita" and "Baby Sharma" fit every child of the family. */
export const fitsSiblings = ({isUnnamedBaby, hasChildTitle, readings: [words = []]}: Name) =>
  isUnnamedBaby || (hasChildTitle && words.length < 2 && !words.some(isGivenName));

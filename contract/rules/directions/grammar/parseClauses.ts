import * as p from 'peberminta';

import {remember} from '../../medicines/remember';
import {administrationClauses} from './administration';
import {asNeededClauses} from './asNeeded';
import type {Clause} from './clause';
import {courseClauses} from './course';
import {dayTimeClauses} from './dayTimes';
import {doseClauses} from './doses';
import {DAILY, frequencyClauses} from './frequency';
import {AND, anyOf, oneOf} from './parsers';
import {repeatClauses} from './repeat';
import {tokenise} from './tokenise';

/** The only words that add nothing to the meaning. */
export const EMPTY_WORDS =
  'take|to take|to be taken|give|to be given|use|sip|put|instil|instill|insert|keep|place|only|सिर्फ़|केवल|sirf|लें|ले|लेना|लेनी|लेना है|लेनी है|लीजिए|खाएँ|खायें|दें|देना|पिएँ|पिलाएँ|डालें|रखें|lein|lena|leni|lena hai|leni hai|dena|dein|dale|dalein|daalein';

const connective = oneOf<Clause[]>([
  [[], `,|;|.|।|:|-|(|)|${EMPTY_WORDS}`],
  [[{kind: 'daily'}], DAILY],
  [[{kind: 'and'}], AND],
  [[{kind: 'or'}], 'or|/|या'],
]);

// Where two read equally far the first wins, so "2/day" is a frequency and not a dose.
const clauses = p.many(
  anyOf(
    connective,
    frequencyClauses,
    repeatClauses,
    dayTimeClauses,
    courseClauses,
    asNeededClauses,
    administrationClauses,
    doseClauses,
  ),
);

/** The clauses of a text, and `rest` from the first word that is not part of one. */
export const parseClauses = remember(text => {
  const tokens = tokenise(text);
  const {value, position} = clauses({tokens, options: undefined}, 0);
  return {clauses: value.flat(), rest: tokens.slice(position).join(' ')};
});

export const isWhollyRead = (text: string) => parseClauses(text).rest === '';

import * as p from 'peberminta';

import {ROUTE_TERMS, SITE_TERMS} from '../terms/administration';
import {ADVICE_TERMS} from '../terms/advice';
import {spellingsOf} from '../terms/term';
import type {Clause} from './clause';
import {food} from './food';
import {anyOf, isNumeral, oneOf, optional, type Parser, rule} from './parsers';

const standardAdvice: Parser<string> = p.map(
  oneOf(ADVICE_TERMS.map(term => [term[0], term.join('|')] as const)),
  (line, {tokens}, from, to) => {
    const numbers = tokens.slice(from, to).filter(isNumeral);
    return line.replace(/#/g, () => numbers.shift()?.replace(/^\./, '0.') ?? '');
  },
);

const site = oneOf(SITE_TERMS.map(([value, term]) => [value, term.join('|')] as const));

const side = oneOf([
  ['both', 'be|b/e'],
  ['right', 're|r/e'],
  ['left', 'le|l/e'],
]);

const MIX = 'mix|mixed|dissolve|dissolved|dilute|diluted';
const MIXED_IN_HINDI = 'घोलकर|घोल कर|घोलें|मिलाकर|मिला कर|ghol kar|gholkar|milakar|mila kar';

export const administrationClauses = anyOf<Clause[]>(
  rule([optional('/'), food], (_, found) => [{kind: 'food', food: found}]),
  rule([oneOf(spellingsOf(ROUTE_TERMS))], route => [{kind: 'route', route}]),
  rule([optional('in|into|to|on|over'), optional('the'), site], (_, __, found) => [
    {kind: 'site', site: found},
  ]),
  rule([site], found => [{kind: 'site', site: found}]),
  rule([optional('in'), side], (_, found) => [{kind: 'side', side: found}]),
  rule([standardAdvice], text => [{kind: 'advice', text}]),
  rule(
    [optional(MIX), standardAdvice, optional(MIXED_IN_HINDI)],
    (_, text) => text.startsWith('Mix') && [{kind: 'advice', text}],
  ),
);

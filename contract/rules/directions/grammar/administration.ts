import * as p from 'peberminta';

import {ROUTE_TERMS, SITE_TERMS} from '../terms/administration';
import {ADVICE_TERMS} from '../terms/advice';
import {spellingsOf} from '../terms/term';
import type {Clause} from './clause';
import {dayTimeClauses} from './dayTimes';
import {food} from './food';
import {DAILY, frequencyClauses} from './frequency';
import {anyOf, isNumeral, oneOf, optional, type Parser, rule} from './parsers';
import {repeatClauses} from './repeat';

const standardAdvice: Parser<string> = p.map(
  oneOf(ADVICE_TERMS.map(term => [term[0], term.join('|')] as const)),
  (line, {tokens}, from, to) => {
    const numbers = tokens.slice(from, to).filter(isNumeral);
    return line.replace(/#/g, () => numbers.shift()?.replace(/^\./, '0.') ?? '');
  },
);

const ABOUT_OTHER_THINGS = /^(Avoid|May cause|Do not|Not on|Rinse|Wash off|Stay upright)/;
const timing = p.ahead(
  anyOf<unknown>(oneOf([[true, `only|${DAILY}`]]), frequencyClauses, repeatClauses, dayTimeClauses),
);
const condition = oneOf([[true, 'if|when|in case of']]);
const upsetStomach = oneOf([[true, 'if acidity|if nausea|if gas']]);

/** "Avoid alcohol on weekends" and "mix in water if needed" say nothing about when to take it. */
const wholeAdvice = rule(
  [standardAdvice, p.not(condition), optional(timing)],
  (text, _, ownTiming) => !(ownTiming && ABOUT_OTHER_THINGS.test(text)) && text,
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
  rule([optional('/'), food, p.not(upsetStomach)], (_, found) => [{kind: 'food', food: found}]),
  rule([oneOf(spellingsOf(ROUTE_TERMS))], route => [{kind: 'route', route}]),
  rule([optional('in|into|to|on|over'), optional('the'), site], (_, __, found) => [
    {kind: 'site', site: found},
  ]),
  rule([site], found => [{kind: 'site', site: found}]),
  rule([optional('in'), side], (_, found) => [{kind: 'side', side: found}]),
  rule([wholeAdvice], text => [{kind: 'advice', text}]),
  rule(
    [optional(MIX), wholeAdvice, optional(MIXED_IN_HINDI)],
    (_, text) => text.startsWith('Mix') && [{kind: 'advice', text}],
  ),
);

import * as p from 'peberminta';

import {AFTER_EACH_LOOSE_STOOL, SYMPTOM_TERMS} from '../terms/symptoms';
import {spellingsOf} from '../terms/term';
import type {Clause} from './clause';
import {writtenDose} from './doses';
import {food, HOURS} from './food';
import {A_DAY, abbreviatedTimes, IN_A_DAY, timesBeforePeriod} from './frequency';
import {amount, countRange} from './numbers';
import {AND, anyOf, oneOf, optional, rule} from './parsers';

const AS_NEEDED: Clause = {kind: 'asNeeded'};

const needed = anyOf(
  rule(
    ['sos|prn|ज़रूरत पर|ज़रूरत होने पर|ज़रूरत पड़ने पर|ज़रूरत हो तो|आवश्यकतानुसार|आवश्यकता होने पर'],
    () => true,
  ),
  rule(
    ['as|when|if|as and when|whenever', 'needed|required|necessary|reqd|req|need be'],
    () => true,
  ),
  rule(
    ['zarurat|jarurat|zaroorat|jaroorat', 'par|pe|padne par|padne pe|hone par|ho to'],
    () => true,
  ),
);

const temperature = rule(
  [amount, optional('°|deg|degree|degrees|डिग्री'), optional('f|c')],
  degrees => ((degrees >= 37 && degrees <= 41) || (degrees >= 98 && degrees <= 105)) && degrees,
);

const above = anyOf(
  rule([optional('is|goes'), 'above|over|>|more than', temperature], (_, __, degrees) => degrees),
  rule([temperature, 'से ऊपर|से ज़्यादा|से अधिक|se upar|se zyada|se jyada'], degrees => degrees),
);

const symptom = rule(
  [oneOf(spellingsOf(SYMPTOM_TERMS)), optional(above)],
  (name, feverAbove) => (name === 'fever' || !feverAbove) && {name, feverAbove},
);

const symptoms = rule(
  [p.sepBy1(symptom, oneOf([[true, `,|/|or|या|ya|${AND}`]]))],
  (named): Clause => ({
    kind: 'symptoms',
    symptoms: named.map(({name}) => name),
    feverAbove: named.find(({feverAbove}) => feverAbove)?.feverAbove,
  }),
);

const AT_MOST =
  'max|maximum|max of|maximum of|max up to|max upto|at most|up to|upto|not more than|no more than|not to exceed|do not exceed|not exceeding|do not take more than|never more than|अधिकतम|ज़्यादा से ज़्यादा|अधिक से अधिक';

const limit = anyOf<Clause>(
  rule([anyOf(timesBeforePeriod, abbreviatedTimes)], ({most}) => ({kind: 'maxDoses', count: most})),
  rule([countRange, optional('extra|अतिरिक्त'), 'dose|doses|ख़ुराक'], ({most}, isExtra) => ({
    kind: 'maxDoses',
    count: most,
    isExtra,
  })),
  rule([countRange], ({most}) => ({kind: 'maxDoses', count: most, isBare: true})),
  rule([writtenDose], dose => dose.unit && {kind: 'maxAmount', dose}),
);

const gap = rule([countRange, HOURS], (hours): Clause => ({kind: 'leastGap', hours}));
const AT_LEAST = 'at least|atleast|min|minimum|कम से कम';

/** "If acidity, take after food" makes the manner depend on the symptom, not the dose. */
const otherConsequence = anyOf(
  rule([optional(',|-|:'), optional('then'), 'stop|continue|take with|give with'], _ => true),
  rule([optional(',|-|:'), optional('then'), 'take|give', food], _ => true),
);

export const asNeededClauses = anyOf<Clause[]>(
  rule([needed, optional(symptoms)], (_, named) => (named ? [AS_NEEDED, named] : [AS_NEEDED])),
  rule(
    [
      'if|when|only for|in case of|if there is|during|on|at onset of|at the onset of',
      symptoms,
      optional('occurs|comes'),
      p.not(otherConsequence),
    ],
    (_, named) => [AS_NEEDED, named],
  ),
  rule(
    [
      symptoms,
      'होने पर|हो तो|आने पर|आए तो|hone par|hone pe|ho to|aane par|aane pe|aaye to|हो तभी|ho tabhi|ho tab',
    ],
    named => [AS_NEEDED, named],
  ),
  rule(['for', symptoms, optional('only')], (_, named, isOnly) =>
    isOnly ? [AS_NEEDED, named] : [named],
  ),
  rule([symptoms, 'के लिए|ke liye'], named => [named]),
  rule([AFTER_EACH_LOOSE_STOOL.join('|')], () => [
    AS_NEEDED,
    {kind: 'symptoms', symptoms: ['eachLooseStool']},
  ]),
  rule([AT_MOST, optional(':'), limit, optional(A_DAY), optional('in all')], (_, __, found) => [
    found,
  ]),
  rule([IN_A_DAY, optional('कुल'), AT_MOST, limit], (_, __, ___, found) => [found]),
  rule([IN_A_DAY, limit, 'से ज़्यादा नहीं|से अधिक नहीं|se zyada nahi|se jyada nahi'], (_, found) => [
    found,
  ]),
  rule(
    [
      optional('keep|with'),
      AT_LEAST,
      gap,
      'apart|gap|interval|between doses|gap between doses|के अंतर से',
    ],
    (_, __, found) => [found],
  ),
  rule([optional('keep|with|keep a|with a'), gap, 'gap|gap between doses'], (_, found) => [found]),
  rule(
    [
      optional(`keep|with|keep a|with a|${AT_LEAST}`),
      'gap|gap of|gap of at least',
      gap,
      optional('between doses'),
    ],
    (_, __, found) => [found],
  ),
  rule(
    [optional('may|can'), 'repeat|be repeated', optional('once'), 'after|in|every', gap],
    (_, __, isOnce, ___, found) => (isOnce ? [found, {kind: 'maxDoses', count: 2}] : [found]),
  ),
  rule(
    [
      'extra|an extra|extra dose|an extra dose|extra doses|additional|additionally|also|plus|अतिरिक्त',
    ],
    () => [{kind: 'extra'}],
  ),
);

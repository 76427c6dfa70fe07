import {NUMBER, readNumber} from './quantities';
import {foldDirections, STATED_CEILING} from './readDose';
import {remember} from './remember';

export type TimeOfDay = 'morning' | 'afternoon' | 'evening' | 'night';

export type Frequency = {
  /** Doses on a day when it is taken. They differ for a range, such as "every 4-6 hours". */
  leastPerDay: number;
  mostPerDay: number;
  /** 1 for daily, 2 for alternate days, 7 for weekly, 3.5 for twice a week. */
  everyDays: number;
  /** False when only "as needed" is written, with no count. */
  isCounted: boolean;
  isAsNeeded: boolean;
  isSingleDose: boolean;
  /** How much at each time of day, where the text says: 1-0-1, or "at night". */
  slots?: {time: TimeOfDay; amount: number}[];
  everyHours?: [number, number];
  /** Every word was understood, so the text can be reworded without losing anything. */
  isFullyRead: boolean;
};

const SLOT = `${NUMBER}(?: ?(?:ml|tabs?|units?|u)\\b)?`;
export const SLOT_PATTERN = new RegExp(`${SLOT}(?: ?[-+] ?${SLOT}){2,5}`);
const SLOT_TIMES: Record<number, TimeOfDay[]> = {
  3: ['morning', 'afternoon', 'night'],
  4: ['morning', 'afternoon', 'evening', 'night'],
};

const RANGE = '(\\d+)(?: ?(?:-|to|or) ?(\\d+))?';
const HOURLY = new RegExp(
  `(?:\\b(?:q|every)|हर) ?${RANGE} ?(?:(?:h|hrs?|hours?|hrly|hourly)\\b|घंटे)|${RANGE}(?:th)?[ -]?(?:hourly|hrly)\\b`,
);
const TIMES = new RegExp(`${RANGE} ?(?:(?:times?|doses?|x)\\b(?! ?\\d)|बार|(?=/ ?day))`);
const TIMES_A_WEEK =
  /(\d+) ?(?:times?|x|days?) ?(?:an?|per|in a|every|each|\/)? ?(?:week(?:ly)?|wk)\b/;
// "Once in 2 weeks" is an interval, and "review in 2 weeks" is not.
const EVERY_PERIOD =
  /(?:1 times )?\b(?:every|q|(?<=^ *|(?:times?|doses?|\d) )in) ?(\d+) ?(d|days?|w|wks?|weeks?|months?)\b/;
// "3 weekly" can be meant two ways, so it stays among the words that were not understood.
const PERIODS_APART = /^([3-9]|\d\d)[ -]?(weekly|monthly)\b/;
const WEEKDAY =
  /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?|mon|tues?|wed|thu|thurs|fri|sat|sun)\b/g;

const INTERVALS: [RegExp, number][] = [
  [/\bfortnight(ly)?\b|\b(every other|alternate) weeks?\b/, 14],
  [
    /\b(weekly|wkly|qw|qwk|qweek|ow)\b|(times an?|times in a|\bper|\bevery|\beach|\bq|times|\/) ?(week|wk)\b|(हफ्ते|सप्ताह) में/,
    7,
  ],
  [/\bmonthly\b|(times an?|times in a|\bper|\bevery|\beach|\/) ?month\b|महीने में/, 30],
  [/^(1 times )?quarterly\b/, 90],
  [/^(1 times )?(yearly|annually)\b|(times an?|times in a|times per|^every) year\b/, 365],
  [/\b(alt|alternate|every other|every second) (days?|nights?)\b|\b(qod|eod)\b/, 2],
];

const ABBREVIATIONS: [RegExp, number][] = [
  [/\b(qid|qds)\b/, 4],
  [/\b(tds|tid)\b/, 3],
  [/\b(bd|bid|bds)\b/, 2],
  [/\b(od|qd|qday)\b/, 1],
];

const TIMES_OF_DAY: [TimeOfDay, RegExp][] = [
  ['morning', /\b(mornings?|mane|om|q?am)\b|सुबह/],
  ['afternoon', /\b(afternoon|noon|midday)\b|दोपहर/],
  ['evening', /\b(evenings?|q?pm)\b|शाम/],
  ['night', /\b(nights?|nightly|nocte|q?hs|bed ?time)\b|रात/],
];

const AS_NEEDED = /\b(sos|prn|(as|when|if) (needed|required|necessary))\b|जरूरत (पर|होने पर)/;
const SINGLE_DOSE =
  /\b(stat|single dose|1 times? only|only 1 times?|immediately)\b|^1 (times?|dose)$/;
const DAILY = /\b(daily|everyday|day)\b|रोजाना|रोज|दिन में/;
const JOINING_WORDS = /\b(an?|and|at|in|on|the|per|each|every)\b|को|और|[ ,.&()/-]/g;

/** Hands out parts of the text, so that what is left over at the end is known. */
const createReader = (text: string) => {
  let rest = text;
  return {
    take: (pattern: RegExp, leave = ' ') => {
      const found = rest.match(pattern);
      rest = rest.replace(pattern, leave);
      return found;
    },
    peek: (pattern: RegExp) => rest.match(pattern),
    isSpent: () => rest.replace(JOINING_WORDS, '') === '',
  };
};

type Reader = ReturnType<typeof createReader>;
type Count = Pick<Frequency, 'leastPerDay' | 'mostPerDay' | 'slots' | 'everyHours'>;

const readEveryDays = ({take, peek}: Reader) => {
  const timesAWeek = Number(take(TIMES_A_WEEK)?.[1]);
  if (timesAWeek > 0) {
    return 7 / timesAWeek;
  }
  const [, count, period = ''] = take(EVERY_PERIOD) ?? peek(PERIODS_APART) ?? [];
  if (Number(count) > 0) {
    return Number(count) * ({w: 7, m: 30}[period.charAt(0)] ?? 1);
  }
  const weekdays = peek(/\bexcept\b|\bmon\w* ?(-|to|through) ?(fri|sat|sun)/)
    ? 0
    : new Set(peek(WEEKDAY)).size;
  const interval = INTERVALS.find(([pattern]) =>
    take(pattern, peek(pattern)?.[0].startsWith('times') ? 'times' : ' '),
  );
  return weekdays > 0 ? 7 / weekdays : interval?.[1];
};

const exactly = (count: number) => ({leastPerDay: count, mostPerDay: count});

const readSlots = (pattern: string): Count => {
  const amounts = (pattern.match(new RegExp(NUMBER, 'g')) ?? []).map(readNumber);
  const slots = SLOT_TIMES[amounts.length]
    ?.map((time, index) => ({time, amount: amounts[index] ?? 0}))
    .filter(slot => slot.amount > 0);
  return {...exactly(amounts.filter(Boolean).length), slots};
};

const readCount = ({take, peek}: Reader): Count | undefined => {
  const pattern = take(SLOT_PATTERN);
  if (pattern) {
    return readSlots(pattern[0]);
  }
  const [shortest, longest = shortest] = take(HOURLY)?.slice(1).filter(Boolean).map(Number) ?? [];
  if (shortest && longest) {
    return {leastPerDay: 24 / longest, mostPerDay: 24 / shortest, everyHours: [shortest, longest]};
  }
  const abbreviated = ABBREVIATIONS.find(([abbreviation]) => take(abbreviation))?.[1];
  const [least, most = least] = abbreviated
    ? [abbreviated]
    : (take(TIMES)?.slice(1).filter(Boolean).map(Number) ?? []);
  if (least && most && most > 1) {
    return {leastPerDay: least, mostPerDay: most};
  }
  const slots = TIMES_OF_DAY.filter(([, words]) => take(words)).map(([time]) => ({
    time,
    amount: 1,
  }));
  if (slots.length > 0) {
    return {...exactly(slots.length), slots};
  }
  const meals = peek(/\b(each|every|all) meals?\b|^ ?(with|before|after) meals ?$/)
    ? 3
    : peek(/\b(breakfast|bbf|lunch|dinner)\b/g)?.length;
  const count = least ?? meals;
  return count ? exactly(count) : undefined;
};

/** Reads "1-0-1", "TDS", "q8h", "twice daily", "SOS" or "once a week". Null if it cannot be read. */
export const readFrequency = remember((text): Frequency | null => {
  const folded = foldDirections(text)
    .replace(/\bonce or twice\b/g, '1-2 times')
    .replace(
      /\b(once|twice|thrice)\b/g,
      word => `${['once', 'twice', 'thrice'].indexOf(word) + 1} times`,
    )
    .replace(/\bq\.? ?(\d+)(?:\.h\b|(?=$| prn| sos))/, 'q$1h')
    .replace(
      /^([012x])[ /]?([012x])[ /]?([012x])$|^([012x])-([012x])-([012x])\b/,
      slots => slots.replace(/x/g, '0').match(/\d/g)?.join('-') ?? slots,
    )
    .replace(/\bevery hour\b|^hourly\b/, 'q1h');
  const reader = createReader(folded);
  const ceiling = reader.take(STATED_CEILING)?.[0];
  const isAsNeeded = Boolean(reader.take(AS_NEEDED));
  const saysOnce = Boolean(reader.take(SINGLE_DOSE));
  const everyDays = readEveryDays(reader);
  const count = readCount(reader) ?? (ceiling ? readCount(createReader(ceiling)) : undefined);
  const isDaily = Boolean(reader.take(DAILY));
  const isRepeated = Boolean(count ?? everyDays) || isDaily;
  if (count?.mostPerDay === 0 || !(isRepeated || saysOnce || isAsNeeded)) {
    return null;
  }
  const isContradictory = (saysOnce && isRepeated) || (isDaily && everyDays !== undefined);
  const isApproximate =
    /\d ?month|quarter|year|annual/.test(folded) || (SLOT_PATTERN.test(folded) && !count?.slots);
  return {
    ...(count ?? exactly(1)),
    everyDays: everyDays ?? 1,
    isCounted: isRepeated || saysOnce,
    isAsNeeded,
    isSingleDose: saysOnce && !isRepeated,
    isFullyRead: reader.isSpent() && !ceiling && !isContradictory && !isApproximate,
  };
});

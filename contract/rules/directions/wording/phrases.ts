import type {Food, TimeOfDay} from '../../../schemas/directions';
import type {Language} from '../../../schemas/languages';

type Period = 'day' | 'week' | 'month';

const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const en = {
  and: 'and',
  or: 'or',
  then: 'then',
  stop: '. ',
  apply: 'apply',
  everyDay: 'every day',
  singleDose: 'once only',
  doseNow: 'now, once only',
  alternateDays: 'on alternate days',
  emptyStomach: 'on an empty stomach',
  anyFood: 'food',
  givenHere: 'Given at the clinic',
  batch: (number: string) => `Batch ${number}`,
  nextDose: (date: string) => `Next dose on ${date}`,
  nextDoseOf: (names: string) => `Next dose: ${names}`,
  whenNeeded: (symptoms: string) => `when needed${symptoms && ` for ${symptoms}`}`,
  feverAbove: (degrees: string) => `fever above ${degrees}`,
  extra: (dose: string) => `${dose} extra`,
  eachDoseIs: (amount: string) => `Each dose is ${amount}`,
  total: (quantity: string) => `Total ${quantity}`,
  perKg: (dose: string) => `${dose} per kg`,
  times: (count: string) =>
    ({1: 'once', 2: 'twice', 3: 'three times', 4: 'four times'})[count] ?? `${count} times`,
  per: (times: string, period: Period) => `${times} a ${period}`,
  everyHours: (hours: string) => (hours === '1' ? 'every hour' : `every ${hours} hours`),
  hoursApart: (hours: string) => `at least ${hours} ${hours === '1' ? 'hour' : 'hours'} apart`,
  at: (name: string, time: TimeOfDay) =>
    time === 'night' || time === 'bedtime' ? `at ${name}` : `in the ${name}`,
  atClock: (dial: string, isPm: boolean, _name: string) => `at ${dial} ${isPm ? 'pm' : 'am'}`,
  onSeparateDays: (times: string) => `${times}, on separate days`,
  onDaysIn: (count: number, period: Period) => `on ${counted(count, 'day')} each ${period}`,
  onceEvery: (count: number, period: Period) => `once every ${counted(count, period)}`,
  oneDayEvery: (count: number, period: Period) => `on one day every ${counted(count, period)}`,
  onWeekdays: (names: string) => `every ${names}`,
  forDays: (days: number) => `for ${counted(days, 'day')}`,
  afterDays: (days: number) => `after ${counted(days, 'day')}`,
  maxDoses: (count: number, isExtra: boolean) =>
    `at most ${counted(count, isExtra ? 'extra dose' : 'dose')} a day`,
  maxAmount: (amount: string) => `at most ${amount} a day`,
  food: (relation: Exclude<Food['relation'], 'emptyStomach'>, meals: string, minutes?: number) =>
    `${minutes ? `${counted(minutes, 'minute')} ` : ''}${relation} ${meals}`,
};

const PERIODS = {day: 'दिन', week: 'हफ़्ते', month: 'महीने'};
const RELATIONS = {before: ['से', 'पहले'], after: ['के', 'बाद'], with: ['के', 'साथ']};

const hi: typeof en = {
  and: 'और',
  or: 'या',
  then: 'फिर',
  stop: '। ',
  apply: 'लगाएँ',
  everyDay: 'रोज़',
  singleDose: 'सिर्फ़ एक बार',
  doseNow: 'अभी एक बार',
  alternateDays: 'एक दिन छोड़कर',
  emptyStomach: 'खाली पेट',
  anyFood: 'खाने',
  givenHere: 'क्लिनिक में दिया गया',
  batch: number => `बैच ${number}`,
  nextDose: date => `अगली ख़ुराक ${date} को`,
  nextDoseOf: names => `अगली ख़ुराक: ${names}`,
  whenNeeded: symptoms => `${symptoms || 'ज़रूरत'} होने पर`,
  feverAbove: degrees => `बुख़ार ${degrees} से ऊपर`,
  extra: dose => `${dose} अतिरिक्त`,
  eachDoseIs: amount => `एक ख़ुराक ${amount} की है`,
  total: quantity => `कुल ${quantity}`,
  perKg: dose => `${dose} प्रति किलो`,
  times: count => `${{1: 'एक', 2: 'दो', 3: 'तीन', 4: 'चार'}[count] ?? count} बार`,
  per: (times, period) => `${PERIODS[period]} में ${times}`,
  everyHours: hours => `हर ${hours} घंटे में`,
  hoursApart: hours => `कम से कम ${hours} घंटे के अंतर से`,
  at: name => name,
  atClock: (dial, _isPm, name) => `${name} ${dial} बजे`,
  onSeparateDays: times => `${times}, अलग-अलग दिन`,
  onDaysIn: (count, period) => `${PERIODS[period]} में ${count} दिन`,
  onceEvery: (count, period) => `हर ${count} ${PERIODS[period]} में एक बार`,
  oneDayEvery: (count, period) => `हर ${count} ${PERIODS[period]} में एक दिन`,
  onWeekdays: names => `हर ${names} को`,
  forDays: days => `${days} दिन तक`,
  afterDays: days => `${days} दिन बाद`,
  maxDoses: (count, isExtra) => `दिन में ज़्यादा से ज़्यादा ${count} ${isExtra ? 'अतिरिक्त ' : ''}ख़ुराक`,
  maxAmount: amount => `दिन में ज़्यादा से ज़्यादा ${amount}`,
  food: (relation, meals, minutes) =>
    `${meals} ${RELATIONS[relation].join(minutes ? ` ${minutes} मिनट ` : ' ')}`,
};

export const PHRASES: Record<Language, typeof en> = {en, hi};

export const joinList = (parts: string[], conjunction: string) =>
  [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(` ${conjunction} `);

export const joinPresent = (parts: (string | false | 0 | undefined)[], separator: string) =>
  parts.filter(Boolean).join(separator);

export const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

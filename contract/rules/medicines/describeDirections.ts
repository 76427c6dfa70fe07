import type {Language} from '../../schemas/languages';
import {readFrequency, type Frequency} from './readFrequency';

const WORDS = {
  en: {
    morning: 'morning',
    afternoon: 'afternoon',
    evening: 'evening',
    night: 'night',
    and: 'and',
    asNeeded: 'when needed',
    singleDose: 'one dose only',
    slot: (amount: string, time: string) => `${amount} ${time}`,
    during: (time: string) => (time === 'night' ? 'at night' : `in the ${time}`),
    times: (count: string) =>
      ({1: 'once', 2: 'twice', 3: 'three times', 4: 'four times'})[count] ?? `${count} times`,
    aDay: (times: string) => `${times} a day`,
    aWeek: (times: string) => `${times} a week`,
    monthly: 'once a month',
    everyHours: (hours: string) => (hours === '1' ? 'every hour' : `every ${hours} hours`),
    everyDays: (days: number) => (days === 2 ? 'on alternate days' : `once every ${days} days`),
  },
  hi: {
    morning: 'सुबह',
    afternoon: 'दोपहर',
    evening: 'शाम',
    night: 'रात को',
    and: 'और',
    asNeeded: 'ज़रूरत होने पर',
    singleDose: 'सिर्फ़ एक बार',
    slot: (amount: string, time: string) => `${time} ${amount}`,
    during: (time: string) => time,
    times: (count: string) => `${{1: 'एक', 2: 'दो', 3: 'तीन', 4: 'चार'}[count] ?? count} बार`,
    aDay: (times: string) => `दिन में ${times}`,
    aWeek: (times: string) => `हफ़्ते में ${times}`,
    monthly: 'महीने में एक बार',
    everyHours: (hours: string) => `हर ${hours} घंटे में`,
    everyDays: (days: number) => (days === 2 ? 'एक दिन छोड़कर' : `हर ${days} दिन में एक बार`),
  },
};

type Words = (typeof WORDS)[Language];

const range = (from: number, to: number) => (from === to ? `${from}` : `${from}–${to}`);

const describeDay = ({slots, everyHours, leastPerDay, mostPerDay}: Frequency, words: Words) => {
  if (everyHours) {
    return words.everyHours(range(...everyHours));
  }
  if (!slots) {
    return words.aDay(words.times(range(leastPerDay, mostPerDay)));
  }
  const hasAmounts = slots.some(slot => slot.amount !== 1);
  const parts = slots.map(({time, amount}) => {
    if (hasAmounts) {
      return words.slot(amount === 0.5 ? '1/2' : `${amount}`, words.during(words[time]));
    }
    // A bare list, "morning and night", fits a row's one line.
    return slots.length > 1 ? words[time] : words.during(words[time]);
  });
  const last = parts.pop();
  return [parts.join(', '), last].filter(Boolean).join(` ${words.and} `);
};

const describeInterval = (everyDays: number, words: Words) => {
  if (everyDays === 7 || !Number.isInteger(everyDays)) {
    return words.aWeek(words.times(`${Math.round(7 / everyDays)}`));
  }
  return everyDays === 30 ? words.monthly : words.everyDays(everyDays);
};

/** "1-0-1" or "TDS" in words. Text with anything that is not understood is returned as written. */
export const describeFrequency = (text: string, language: Language) => {
  const frequency = readFrequency(text);
  // Rewording "5 ml-0-5 ml" would drop its unit.
  if (!frequency?.isFullyRead || (frequency.slots && /\d ?(ml|u)/i.test(text))) {
    return text;
  }
  const words = WORDS[language];
  const {isCounted, isSingleDose, isAsNeeded, everyDays, slots, mostPerDay} = frequency;
  const showsDay = isCounted && !isSingleDose && (everyDays === 1 || slots || mostPerDay > 1);
  const sentence = [
    isSingleDose && words.singleDose,
    everyDays !== 1 && describeInterval(everyDays, words),
    showsDay && describeDay(frequency, words),
    isAsNeeded && words.asNeeded,
  ]
    .filter(Boolean)
    .join(', ');
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
};

const STANDARD_INSTRUCTIONS: [en: string, hi: string, alsoWritten?: RegExp][] = [
  ['After food', 'खाने के बाद', /^(p\.?c|after (meals?|eating))$/],
  ['Before food', 'खाने से पहले', /^(a\.?c|before (meals?|eating))$/],
  ['With food', 'खाने के साथ', /^with meals?$/],
  ['On an empty stomach', 'खाली पेट', /^(on )?empty stomach$/],
  ['Before breakfast', 'नाश्ते से पहले', /^bbf$/],
  ['With breakfast', 'नाश्ते के साथ'],
  ['At bedtime', 'सोते समय', /^hs$/],
  ['With milk', 'दूध के साथ'],
  ['With a full glass of water', 'एक पूरे गिलास पानी के साथ'],
  ['Stay upright for 30 minutes', '30 मिनट तक न लेटें'],
  ['Stay upright for 60 minutes', '60 मिनट तक न लेटें'],
  ['Swallow whole', 'साबुत निगलें'],
  ['Chew well', 'अच्छी तरह चबाएँ'],
  ['Under the tongue', 'जीभ के नीचे रखें'],
  ['Mix in a glass of water', 'एक गिलास पानी में घोलें'],
  ['Mix in 1 litre of clean water', '1 लीटर साफ़ पानी में घोलें'],
  ['May cause drowsiness', 'नींद आ सकती है'],
  ['Avoid alcohol', 'शराब न पिएँ'],
  ['Rinse the mouth after use', 'लेने के बाद कुल्ला करें'],
  ['Do not swallow', 'निगलें नहीं'],
  ['On the affected area', 'प्रभावित जगह पर लगाएँ'],
  ['In the affected eye', 'प्रभावित आँख में डालें'],
  ['In the affected ear', 'प्रभावित कान में डालें'],
  ['In each nostril', 'दोनों नथुनों में डालें'],
  ['Into the vagina', 'योनि में रखें'],
  ['Into the rectum', 'गुदा में रखें'],
  ['By nebuliser', 'नेबुलाइज़र से लें'],
  ['Wash off after 5 minutes', '5 मिनट बाद धो लें'],
  ['Wash off after 10 minutes', '10 मिनट बाद धो लें'],
  ['Wash off after 8 to 12 hours', '8 से 12 घंटे बाद धो लें'],
];

/** Puts the standard instructions in the reader's language, and leaves the doctor's own as typed. */
export const describeInstructions = (text: string, language: Language) =>
  text.replace(/[^,;\s][^,;\n]*/g, part => {
    const written = part.trim().replace(/\.$/, '').toLowerCase();
    const standard = STANDARD_INSTRUCTIONS.find(
      ([en, , alsoWritten]) => en.toLowerCase() === written || alsoWritten?.test(written),
    );
    return standard?.[language === 'en' ? 0 : 1] ?? part;
  });

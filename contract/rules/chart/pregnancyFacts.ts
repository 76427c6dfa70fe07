import {daysBetween} from '../calendar';
import {withDate, wordDate, type Fact, type NamedFact} from './fact';
import {LONGEST_PREGNANCY_WEEKS, pregnancyOn} from './pregnancy';

const LONGEST_BREASTFEEDING_DAYS = 3 * 365;

const PREGNANCY = {kind: 'pregnancy', topic: 'pregnancy'} as const;

const withWeeks = (fact: Fact): NamedFact[] => [
  ['pregnancy', fact],
  ['weeks', fact],
];

export const factsOfPregnancy = (dueDate: string, today: string) => {
  const {weeks} = pregnancyOn(dueDate, today);
  const isLapsed = weeks >= LONGEST_PREGNANCY_WEEKS;
  const due = wordDate(dueDate);
  return withWeeks({
    ...PREGNANCY,
    identity: `due ${dueDate}`,
    date: dueDate,
    words: isLapsed
      ? {en: `Pregnancy (was due ${due.en})`, hi: `गर्भावस्था (प्रसव की तारीख़ ${due.hi} थी)`}
      : {
          en: `Pregnancy, ${weeks} weeks (due ${due.en})`,
          hi: `गर्भावस्था, ${weeks} हफ़्ते (प्रसव की तारीख़ ${due.hi})`,
        },
    figure: {number: weeks},
    isLapsed,
  });
};

export const factsOfUndatedPregnancy = (notedOn: string, today: string) =>
  withWeeks({
    ...PREGNANCY,
    identity: `pregnant ${notedOn}`,
    ...withDate({en: 'Pregnancy', hi: 'गर्भावस्था'}, notedOn),
    isVague: true,
    isLapsed: daysBetween(notedOn, today) >= LONGEST_PREGNANCY_WEEKS * 7,
  });

/** Nobody recorded it, so nobody will record its end. It raises only notes, and claims no more. */
export const factsOfEarlierMention = (facts: NamedFact[], notedOn: string) =>
  facts
    .filter(([, {topic, isLapsed}]) => topic === PREGNANCY.topic && !isLapsed)
    .map(([id, fact]): NamedFact => {
      const words = {en: 'Pregnancy in an earlier diagnosis', hi: 'पिछले निदान में गर्भावस्था'};
      return [id, {...fact, ...withDate(words, notedOn), isLapsed: true}];
    });

export const factsOfBreastfeeding = (since: string, today: string): NamedFact[] => [
  [
    'breastfeeding',
    {
      kind: 'pregnancy',
      topic: 'breastfeeding',
      identity: `breastfeeding ${since}`,
      ...withDate({en: 'Breastfeeding', hi: 'स्तनपान'}, since),
      isLapsed: daysBetween(since, today) > LONGEST_BREASTFEEDING_DAYS,
    },
  ],
];

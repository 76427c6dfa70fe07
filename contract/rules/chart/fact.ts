import {format} from 'date-fns/format';
import {hi} from 'date-fns/locale/hi';
import {parseISO} from 'date-fns/parseISO';

import type {Language} from '../../schemas/languages';
import type {Warning} from '../../schemas/prescriptions';
import {remember} from '../medicines/remember';
import type {Figure} from './compareFigure';

type Words = Record<Language, string>;

/** One thing that is known of the patient, as the cautions test it and a warning names it. */
export type Fact = {
  kind: Warning['kind'];
  /** Facts with one topic say the same thing, so an item is warned about only one of them. */
  topic: string;
  /** What a confirmation covers. It does not change from one day to the next. */
  identity: string;
  words: Words;
  date?: string;
  figure?: Figure;
  /** The true figure may be anything that `figure` leaves open, as when no stage is recorded. */
  isVague?: boolean;
  /** It may have ended by now, so it raises only notes. */
  isLapsed?: boolean;
};

export type NamedFact = [id: string, fact: Fact];

export const wordDate = remember((date): Words => {
  const day = parseISO(`${date}T12:00`);
  return {en: format(day, 'd MMM yyyy'), hi: format(day, 'd MMM yyyy', {locale: hi})};
});

export const withDate = (words: Words, date: string) => ({
  date,
  words: {en: `${words.en} (${wordDate(date).en})`, hi: `${words.hi} (${wordDate(date).hi})`},
});

export const sortedBy = <Entry>(entries: readonly Entry[], orderOf: (entry: Entry) => string) =>
  entries
    .map(entry => ({entry, order: orderOf(entry)}))
    .sort((a, b) => Number(a.order > b.order) - Number(a.order < b.order))
    .map(({entry}) => entry);

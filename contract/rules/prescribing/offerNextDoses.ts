import {add} from 'date-fns/add';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

import type {Medicine} from '../../schemas/medicines';
import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {findVaccine} from '../medicines/vaccines';

/** A vaccine's usual schedule, and the date that each of its intervals gives. */
export const offerNextDoses = (medicine: Medicine, today: string, knowledge: SafetyKnowledge) => {
  const {schedule, intervals = []} = findVaccine(medicine, knowledge) ?? {};
  return {
    schedule,
    intervals: intervals.map(({count, unit}) => ({
      count,
      unit,
      date: formatISO(add(parseISO(today), {[unit]: count}), {representation: 'date'}),
    })),
  };
};

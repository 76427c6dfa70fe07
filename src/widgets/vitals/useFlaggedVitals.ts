import {flagVitals, type VitalFlag} from '../../../contract/rules/chart/vitals';
import type {Measure, StoredMeasures} from '../../../contract/schemas/visits';
import {useTranslation} from '../../shared/ui/useTranslation';
import {markOf} from './markOf';
import {useVitalsText} from './useVitalsText';

const RANKS = {dangerous: 0, abnormal: 1, normal: 2};
const NORMAL: VitalFlag = {level: 'normal', side: null};

const worstFirst = (a: VitalFlag, b: VitalFlag) => RANKS[a.level] - RANKS[b.level];

/** Each measure judged for the patient's age, the worst first. `tag` is for a `StatusTag`. */
export const useFlaggedVitals = (measures: StoredMeasures, dob: string, date: string) => {
  const {t} = useTranslation('labs');
  const describe = useVitalsText();
  const flags: Partial<Record<Measure, VitalFlag>> = flagVitals(measures, dob, date);
  return describe(measures)
    .map(figure => {
      const [flag = NORMAL] = figure.measures.flatMap(each => flags[each] ?? []).sort(worstFirst);
      const {level, side} = flag;
      const label = `${figure.label}: ${figure.value}`;
      const tag =
        side && level !== 'normal'
          ? {
              ...markOf(level === 'dangerous', side),
              label: `${label} · ${t(`vitals.${level}.${side}`)}`,
            }
          : {label};
      return {...figure, ...flag, tag};
    })
    .sort(worstFirst);
};

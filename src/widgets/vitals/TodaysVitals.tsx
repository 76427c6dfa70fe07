import {useTranslation} from 'react-i18next';

import {flagVitals, type VitalFlag} from '../../../contract/rules/chart/vitals';
import {latestOfDay} from '../../../contract/rules/visits/latestOfDay';
import type {Measure, Vitals} from '../../../contract/schemas/visits';
import {selectOpenFrom} from '../../features/api/queue/selectQueue';
import {useAppSelector} from '../../features/redux/hooks';
import {StatusTag} from '../../shared/ui/StatusTag';
import {TagRow} from '../../shared/ui/TagRow';
import {markOf} from './markOf';
import {useVitalsText} from './useVitalsText';

const RANKS = {dangerous: 0, abnormal: 1, normal: 2};
const NORMAL: VitalFlag = {level: 'normal', side: null};

const worstFirst = (a: VitalFlag, b: VitalFlag) => RANKS[a.level] - RANKS[b.level];

type TodaysVitalsProps = {
  patient: {dob: string};
  /** Newest first. */
  vitals: readonly Vitals[];
  isOnlyDangerous?: boolean;
};

/** The latest of each measure but weight, judged for the patient's age, with the worst first. */
export const TodaysVitals = ({patient: {dob}, vitals, isOnlyDangerous}: TodaysVitalsProps) => {
  const {t} = useTranslation('labs');
  const describe = useVitalsText();
  // The queue's day, so that a reading from before midnight shows for someone seen after it.
  const since = useAppSelector(selectOpenFrom);
  const latest = {...latestOfDay(vitals, since), weightKg: null};
  const flags: Partial<Record<Measure, VitalFlag>> = flagVitals(latest, dob, since);
  const figures = describe(latest)
    .map(figure => {
      const [flag = NORMAL] = figure.measures.flatMap(each => flags[each] ?? []).sort(worstFirst);
      return {...flag, text: `${figure.label}: ${figure.value}`};
    })
    .filter(({level}) => level === 'dangerous' || !isOnlyDangerous)
    .sort(worstFirst);

  return (
    figures.length > 0 && (
      <TagRow>
        {figures.map(({text, level, side}) =>
          side && level !== 'normal' ? (
            <StatusTag
              key={text}
              {...markOf(level === 'dangerous', side)}
              label={`${text} · ${t(`vitals.${level}.${side}`)}`}
            />
          ) : (
            <StatusTag key={text} label={text} />
          ),
        )}
      </TagRow>
    )
  );
};

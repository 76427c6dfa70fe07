import {latestOfDay} from '../../../contract/rules/visits/latestOfDay';
import type {Vitals} from '../../../contract/schemas/visits';
import {selectOpenFrom} from '../../features/api/queue/selectQueue';
import {useAppSelector} from '../../features/redux/hooks';
import {StatusTag} from '../../shared/ui/StatusTag';
import {TagRow} from '../../shared/ui/TagRow';
import {useFlaggedVitals} from './useFlaggedVitals';

type TodaysVitalsProps = {
  patient: {dob: string};
  /** Newest first. */
  vitals: readonly Vitals[];
};

/** The latest of each measure but weight, judged for the patient's age, with the worst first. */
export const TodaysVitals = ({patient: {dob}, vitals}: TodaysVitalsProps) => {
  // The queue's day, so that a reading from before midnight shows for someone seen after it.
  const since = useAppSelector(selectOpenFrom);
  const figures = useFlaggedVitals({...latestOfDay(vitals, since), weightKg: null}, dob, since);

  return (
    figures.length > 0 && (
      <TagRow>
        {figures.map(({label, tag}) => (
          <StatusTag key={label} {...tag} />
        ))}
      </TagRow>
    )
  );
};

import type {TypedDirections} from '../../../contract/schemas/prescriptions';
import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';
import {useFormats} from '../../features/localisation/useFormats';

/** One line such as "1 tablet · Morning and night · 5 days · After food". */
export const useDirectionsText = () => {
  const {duration} = useFormats();
  const wording = useSafetyWording();
  return ({dose, frequency, days, instructions}: TypedDirections) =>
    [
      wording.dose(dose),
      wording.frequency(frequency),
      days > 0 && duration(days, 'days').replace(' ', '\u00a0'),
      wording.instructions(instructions),
    ]
      .filter(Boolean)
      .join(' · ');
};

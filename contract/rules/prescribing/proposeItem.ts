import type {Habits} from '../../schemas/groups';
import type {Medicine} from '../../schemas/medicines';
import type {PrescriptionItem} from '../../schemas/prescriptions';
import {TIMINGS} from '../medicines/chips';
import {isUsuallyGivenHere} from './givenHere';

/** What one tap on a medicine gives. Unless it is ready, the doctor completes it in the editor. */
export const proposeItem = (
  medicine: Medicine,
  ownDefaults: Habits['ownDefaults'],
  ageYears = Infinity,
) => {
  const own = ownDefaults.find(({medicineId}) => medicineId === medicine.id);
  const item: PrescriptionItem = {
    medicineId: medicine.id,
    name: medicine.name,
    dose: medicine.defaultDose ?? '',
    frequency: medicine.defaultFrequency ?? '',
    days: medicine.defaultDays ?? 0,
    instructions: medicine.defaultInstructions,
    ...(isUsuallyGivenHere(medicine) && {
      isGivenHere: true,
      frequency: medicine.defaultFrequency ?? TIMINGS.single,
      days: medicine.defaultDays ?? 1,
    }),
    ...own,
  };
  // The age check knows only the medicine's default, so a doctor's own would reach a child unwarned.
  const isUncheckedForChild = own !== undefined && ageYears < medicine.defaultFromAge;
  return {item, isReady: item.dose !== '' && item.days > 0 && !isUncheckedForChild};
};

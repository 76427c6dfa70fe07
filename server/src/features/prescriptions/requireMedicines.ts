import {validate, version} from 'uuid';

import type {FindMedicine} from '../../../../contract/rules/safety/contents';
import {accessDenied} from '../../shared/refusals/Refusal';

const NAME_BASED = 5;

// A starter that has left the catalogue lives on in groups and history, and is checked by name.
const wasStarter = (id: string) => validate(id) && version(id) === NAME_BASED;

export const requireMedicines = (items: {medicineId: string}[], findMedicine: FindMedicine) => {
  if (!items.every(({medicineId}) => findMedicine(medicineId) ?? wasStarter(medicineId))) {
    throw accessDenied();
  }
};

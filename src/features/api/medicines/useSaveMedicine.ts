import {useMemo} from 'react';
import {v4 as newId} from 'uuid';

import {toClinicMedicine} from '../../../../contract/rules/medicines/toClinicMedicine';
import type {
  CreateMedicineInput,
  EditMedicineInput,
  Medicine,
} from '../../../../contract/schemas/medicines';
import type {SafetyKnowledge} from '../../../../contract/schemas/safetyKnowledge';
import {useSend} from '../../outbox/useSend';
import {useAppSelector} from '../../redux/hooks';
import {useSafetyKnowledge} from './medicinesApi';
import {addMedicine, editMedicine} from './medicineWrites';
import {selectFindMedicine} from './selectMedicines';

/** With this, a medicine added before the first sync reads as "checked by name only". */
const NO_KNOWLEDGE: SafetyKnowledge = {
  ingredients: [],
  classes: [],
  combinations: [],
  crossReactions: [],
  interactions: [],
  ageLimits: [],
  routeLimits: [],
  vaccines: [],
  conditions: [],
  conditionCues: [],
  labTests: [],
  labPanels: [],
  cautions: [],
  longTerm: [],
  monitoring: [],
  reasons: {},
  words: {filler: [], salt: [], reaction: [], notMedicine: [], lookAlike: []},
};

/** Both writes queue while offline, and a new medicine can be prescribed at once. */
export const useSaveMedicine = () => {
  const send = useSend();
  const knowledge = useSafetyKnowledge() ?? NO_KNOWLEDGE;
  const findMedicine = useAppSelector(selectFindMedicine);

  return useMemo(
    () => ({
      add: async (typed: CreateMedicineInput): Promise<Medicine> => {
        const input = {...typed, id: typed.id ?? newId()};
        return (await send(addMedicine(input))) ?? toClinicMedicine(input, knowledge);
      },
      edit: (id: string, changes: EditMedicineInput) =>
        send(editMedicine({id, name: changes.name ?? findMedicine(id)?.name ?? '', changes})),
    }),
    [send, knowledge, findMedicine],
  );
};

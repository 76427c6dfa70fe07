import type {CreateMedicineInput, EditMedicineInput} from '../../../../contract/schemas/medicines';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';

export const addMedicine = defineWrite(
  'addMedicine',
  (input: CreateMedicineInput & {id: string}) => ({
    ...toRequest('POST /medicines', input),
    creates: [input.id],
    refreshes: ['Medicine'],
    title: {key: 'medicines:writes.add', values: {name: input.name}},
    caveat: {key: 'medicines:writes.onlyHere'},
  }),
);

type MedicineEdit = {id: string; name: string; changes: EditMedicineInput};

export const editMedicine = defineWrite('editMedicine', ({id, name, changes}: MedicineEdit) => ({
  ...toRequest('PATCH /medicines/:id', {...changes, id}),
  needs: [id],
  refreshes: ['Medicine'],
  title: {
    key: changes.isRetired ? 'medicines:writes.retire' : 'medicines:writes.edit',
    values: {name},
  },
  caveat: {key: 'medicines:writes.onlyHere'},
}));

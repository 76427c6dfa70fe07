import type {
  CreateMedicineInput,
  EditMedicineInput,
  Medicine,
} from '../../../../contract/schemas/medicines';
import {defineWrite} from '../../outbox/defineWrite';

export const addMedicine = defineWrite<CreateMedicineInput & {id: string}, Medicine>(
  'addMedicine',
  input => ({
    method: 'POST',
    path: '/medicines',
    body: input,
    creates: [input.id],
    refreshes: ['Medicine'],
    title: {key: 'medicines:writes.add', values: {name: input.name}},
    caveat: {key: 'medicines:writes.onlyHere'},
  }),
);

type MedicineEdit = {id: string; name: string; changes: EditMedicineInput};

export const editMedicine = defineWrite<MedicineEdit, Medicine>(
  'editMedicine',
  ({id, name, changes}) => ({
    method: 'PATCH',
    path: `/medicines/${id}`,
    body: changes,
    needs: [id],
    refreshes: ['Medicine'],
    title: {
      key: changes.isRetired ? 'medicines:writes.retire' : 'medicines:writes.edit',
      values: {name},
    },
    caveat: {key: 'medicines:writes.onlyHere'},
  }),
);

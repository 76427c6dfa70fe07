import {toBrandMedicines} from '../../../../contract/rules/medicines/toBrandMedicines';
import type {toClinicMedicine} from '../../../../contract/rules/medicines/toClinicMedicine';
import type {Medicine} from '../../../../contract/schemas/medicines';
import {definePending} from '../../outbox/definePending';
import type {RootState} from '../../redux/storeTypes';
import {pickShown} from '../../cache/useSource';
import {defineSubject} from '../../subjects/defineSubject';
import {keepLive} from '../../subjects/offlineRead';
import {addMedicine, editMedicine} from './medicineWrites';

type Resolve = (entered: Parameters<typeof toClinicMedicine>[0]) => Medicine;

export const medicinesApi = defineSubject({
  tag: 'Medicine',
  events: ['medicine.changed'],
  polling: 'slow',
  reads: ({read, syncedList}) => ({
    medicineList: syncedList('GET /medicines/changes', ({starter, brands, items, ...page}) => ({
      items: starter ? [...starter, ...toBrandMedicines(brands, starter), ...items] : items,
      since: page.version,
      hasMore: page.hasMore,
      drops: starter ? (cached: Medicine) => cached.source === 'starter' : undefined,
    })),
    medicineSearch: read('GET /medicines', {tags: []}),
    safetyKnowledge: read('GET /medicines/knowledge'),
  }),
  offline: ({medicineList, safetyKnowledge}) => ({
    doctor: [keepLive(safetyKnowledge, undefined), keepLive(medicineList, undefined)],
    staff: [keepLive(safetyKnowledge, undefined)],
  }),
  pending: definePending<Medicine, Resolve>(({add, update}) => [
    add(addMedicine, ({input}, resolve) => [resolve(input)]),
    update(
      editMedicine,
      ({input}, row, resolve) => row.id === input.id && resolve({...row, ...input.changes}),
    ),
  ]),
});

const selectListRead = medicinesApi.endpoints.medicineList.select();
const selectKnowledgeRead = medicinesApi.endpoints.safetyKnowledge.select();

export const selectMedicineList = (state: RootState) => selectListRead(state).data;

export const selectSafetyKnowledge = (state: RootState) => selectKnowledgeRead(state).data;

/** Also loads the knowledge, which is needed to show an unsent medicine. */
export const useMedicineListQuery = () => {
  medicinesApi.endpoints.safetyKnowledge.useQuerySubscription();
  return medicinesApi.useMedicineListQuery(undefined, {selectFromResult: pickShown});
};

export const useSafetyKnowledge = () =>
  medicinesApi.useSafetyKnowledgeQuery(undefined, {selectFromResult: pickShown}).currentData;

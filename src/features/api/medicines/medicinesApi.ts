import {toBrandMedicines} from '../../../../contract/rules/medicines/toBrandMedicines';
import type {Page} from '../../../../contract/schemas/common';
import type {Medicine, MedicineChanges} from '../../../../contract/schemas/medicines';
import type {SafetyKnowledge} from '../../../../contract/schemas/safetyKnowledge';
import type {RootState} from '../../redux/storeTypes';
import type {DeviceList} from '../../storage/savedList';
import {api} from '../../cache/api';
import {deviceList} from '../../cache/deviceList';
import {pickShown} from '../../cache/useSource';

export const medicinesApi = api.injectEndpoints({
  endpoints: build => ({
    medicineList: build.query<DeviceList<Medicine>, void>({
      ...deviceList<Medicine>('medicines', async (http, since) => {
        const {data} = await http<MedicineChanges>({
          method: 'GET',
          path: '/medicines/changes',
          params: {since},
        });
        const starter = data.starter ?? [];
        return {
          items: [...starter, ...toBrandMedicines(data.brands, starter), ...data.items],
          since: data.version,
          hasMore: data.hasMore,
          drops: data.starter ? held => held.source === 'starter' : undefined,
        };
      }),
      providesTags: ['Medicine'],
    }),
    medicineSearch: build.query<Page<Medicine>, string>({
      query: q => ({path: '/medicines', params: {q}}),
    }),
    safetyKnowledge: build.query<SafetyKnowledge, void>({
      query: () => '/medicines/knowledge',
      providesTags: ['Medicine'],
    }),
  }),
});

const selectListRead = medicinesApi.endpoints.medicineList.select();
const selectKnowledgeRead = medicinesApi.endpoints.safetyKnowledge.select();

export const selectMedicineList = (state: RootState) => selectListRead(state).data;

export const selectSafetyKnowledge = (state: RootState) => selectKnowledgeRead(state).data;

/** Both are kept current by events, so opening a screen sends no request. */
const KEPT = {refetchOnMountOrArgChange: false};

/** With the knowledge, without which an unsent medicine cannot be drawn over the list. */
export const useMedicineListQuery = () => {
  medicinesApi.endpoints.safetyKnowledge.useQuerySubscription(undefined, KEPT);
  return medicinesApi.useMedicineListQuery(undefined, {...KEPT, selectFromResult: pickShown});
};

export const useSafetyKnowledge = () =>
  medicinesApi.useSafetyKnowledgeQuery(undefined, {...KEPT, selectFromResult: pickShown})
    .currentData;

import type {Page} from '../../../../contract/schemas/common';
import type {Medicine, MedicineChanges} from '../../../../contract/schemas/medicines';
import type {SafetyKnowledge} from '../../../../contract/schemas/safetyKnowledge';
import type {DeviceList} from '../../saved/savedList';
import {api} from '../api';
import {deviceList} from '../deviceList';

export const medicinesApi = api.injectEndpoints({
  endpoints: build => ({
    medicineList: build.query<DeviceList<Medicine>, void>({
      ...deviceList<Medicine>('medicines', async (http, since) => {
        const {data} = await http<MedicineChanges>({path: '/medicines/changes', params: {since}});
        return {
          items: [...(data.starter ?? []), ...data.items],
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

/** Both are kept current by events, so opening a screen sends no request. */
const KEPT = {refetchOnMountOrArgChange: false};

export const useMedicineListQuery = () => medicinesApi.useMedicineListQuery(undefined, KEPT);

export const useSafetyKnowledge = () => medicinesApi.useSafetyKnowledgeQuery(undefined, KEPT).data;

import type {ClinicProgress} from '../../../../contract/schemas/clinicSettings';
import {api} from '../../cache/api';

const clinicApi = api.injectEndpoints({
  endpoints: build => ({
    clinicProgress: build.query<ClinicProgress, void>({
      query: () => '/clinic/progress',
      providesTags: ['Clinic', 'Centre'],
    }),
  }),
});

export const {useClinicProgressQuery} = clinicApi;

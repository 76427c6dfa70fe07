import {api} from '../../cache/api';
import type {FileReply} from '../../http/request';

export const {usePrescriptionPdfQuery} = api.injectEndpoints({
  endpoints: build => ({
    prescriptionPdf: build.query<FileReply, string>({
      query: id => ({path: `/prescriptions/${encodeURIComponent(id)}/pdf`, wantsFile: true}),
      // Fetched at each opening: it shows the current status, and each view is audited.
      keepUnusedDataFor: 0,
      extraOptions: {isSaved: false},
    }),
  }),
});

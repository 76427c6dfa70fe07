import {
  type Import,
  IMPORT_READ_LIMIT_MS,
  type ImportInput,
  type ImportKind,
} from '../../../../contract/schemas/imports';
import type {PickedFile} from '../../../shared/device/files';
import {api} from '../../cache/api';
import {TIMEOUT_MS} from '../../http/createHttp';
import type {FileReply} from '../../http/request';

type Upload = {
  kind: ImportKind;
  file: PickedFile;
  choices: ImportInput;
  onProgress: (share: number) => void;
};

export const {useSendImportMutation, useImportQuery, useFailedRowsMutation} = api.injectEndpoints({
  endpoints: build => ({
    sendImport: build.mutation<Import, Upload>({
      query: ({kind, file, choices, onProgress}) => ({
        method: 'POST',
        path: `/imports/${kind}`,
        body: {...choices, columns: choices.columns?.join()},
        file,
        onProgress,
        timeoutMs: IMPORT_READ_LIMIT_MS + TIMEOUT_MS,
      }),
    }),
    import: build.query<Import, string>({
      query: id => `/imports/${encodeURIComponent(id)}`,
      extraOptions: {isSaved: false},
      providesTags: ['Import'],
    }),
    failedRows: build.mutation<FileReply, string>({
      query: id => ({path: `/imports/${id}/failed-rows`, wantsFile: true}),
    }),
  }),
});

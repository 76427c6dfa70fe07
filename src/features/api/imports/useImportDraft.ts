import {useEffect, useRef, useState} from 'react';

import {
  type Import,
  type ImportInput,
  type ImportKind,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MB,
} from '../../../../contract/schemas/imports';
import type {PickedFile} from '../../../shared/device/files';
import {type ApiError, toApiError} from '../../http/apiError';
import {useSendImportMutation} from './importsApi';

type Draft = {
  file?: PickedFile;
  choices: ImportInput;
  /** The latest dry run. */
  trial?: Import;
  /** How much of the file has gone, while a request is under way. */
  sentShare?: number;
  problem?: ApiError;
};

export type ImportDraft = ReturnType<typeof useImportDraft>;

const TOO_LARGE = {status: null, code: 'file_too_large', values: {limit: MAX_IMPORT_MB}};

/** A chosen file and the choices about it. Each change is tried on the server; `start` imports it. */
export const useImportDraft = (kind: ImportKind) => {
  const [sendImport] = useSendImportMutation();
  const [draft, setDraft] = useState<Draft>({choices: {}});
  const latest = useRef<{abort: () => void}>(undefined);

  useEffect(
    () => () => {
      void draft.file?.release();
    },
    [draft.file],
  );

  const send = async ({file, choices, trial}: Draft, dryRun: boolean) => {
    const kept = {file, choices, trial};
    latest.current?.abort();
    latest.current = undefined;
    if (!file || file.size > MAX_IMPORT_BYTES) {
      setDraft({...kept, problem: file && TOO_LARGE});
      return undefined;
    }
    setDraft({...kept, sentShare: 0});
    const request = sendImport({
      kind,
      file,
      choices: {...choices, dryRun},
      onProgress: sentShare => {
        if (latest.current === request) {
          setDraft({...kept, sentShare});
        }
      },
    });
    latest.current = request;
    const {data, error} = await request;
    if (latest.current === request) {
      latest.current = undefined;
      setDraft({
        ...kept,
        ...(dryRun && data && {trial: data}),
        problem: error && toApiError(error),
      });
    }
    return data;
  };

  return {
    ...draft,
    isBusy: draft.sentShare !== undefined,
    setFile: (file?: PickedFile) => send({file, choices: {}}, true),
    choose: (changes: ImportInput) =>
      send({...draft, choices: {...draft.choices, ...changes}}, true),
    start: () => send(draft, false),
  };
};

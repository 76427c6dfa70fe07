import {useEffect, useRef, useState} from 'react';

import {
  type Import,
  type ImportInput,
  type ImportKind,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MB,
} from '../../../../contract/schemas/imports';
import type {PickedFile} from '../../../shared/device/files';
import {useRequest} from '../../cache/useRequest';
import {type ApiError, toApiError} from '../../http/apiError';
import {importRequests} from './importRequests';

type Draft = {
  file?: PickedFile;
  choices: ImportInput;
  /** The latest dry run. */
  trial?: Import;
  /** Upload progress from 0 to 1, while a request is in flight. */
  sentShare?: number;
  problem?: ApiError;
};

export type ImportDraft = ReturnType<typeof useImportDraft>;

const TOO_LARGE = {status: null, code: 'file_too_large', values: {limit: MAX_IMPORT_MB}};

/** A chosen file and the choices about it. Each change is tried on the server; `start` imports it. */
export const useImportDraft = (kind: ImportKind) => {
  const sendImport = useRequest(importRequests[kind]);
  const [draft, setDraft] = useState<Draft>({choices: {}});
  const latest = useRef<AbortController>(undefined);

  useEffect(
    () => () => {
      void draft.file?.release();
    },
    [draft.file],
  );

  const send = async ({file, choices, trial}: Draft, dryRun: boolean) => {
    latest.current?.abort();
    latest.current = new AbortController();
    const {signal} = latest.current;
    const update = (changes: Partial<Draft>) =>
      !signal.aborted && setDraft({file, choices, trial, ...changes});
    if (!file || file.size > MAX_IMPORT_BYTES) {
      update({problem: file && TOO_LARGE});
      return undefined;
    }
    update({sentShare: 0});
    try {
      const input = {...choices, columns: choices.columns?.join(), dryRun};
      const result = await sendImport(input, {
        file,
        signal,
        onProgress: sentShare => update({sentShare}),
      });
      update(dryRun ? {trial: result} : {});
      return result;
    } catch (error) {
      update({problem: toApiError(error)});
      return undefined;
    }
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

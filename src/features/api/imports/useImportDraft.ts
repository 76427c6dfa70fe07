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

type Choices = Omit<ImportInput, 'same' | 'different'>;

type Draft = {
  file?: PickedFile;
  choices: Choices;
  /** Whether each likely duplicate is the same, by its key. */
  answers: Record<string, boolean>;
  /** The latest dry run. */
  trial?: Import;
  /** Upload progress from 0 to 1, while a request is in flight. */
  sentShare?: number;
  problem?: ApiError;
};

export type ImportDraft = ReturnType<typeof useImportDraft>;

/** Each dry run sends the whole file, so answers given in quick succession share one. */
const NEXT_ANSWER_MS = 1000;
const TOO_LARGE = {status: null, code: 'file_too_large', values: {limit: MAX_IMPORT_MB}};

/** A chosen file and the choices about it. Each change is tried on the server; `start` imports it. */
export const useImportDraft = (kind: ImportKind) => {
  const sendImport = useRequest(importRequests[kind]);
  const [draft, setDraft] = useState<Draft>({choices: {}, answers: {}});
  const latest = useRef<AbortController>(undefined);

  useEffect(
    () => () => {
      void draft.file?.release();
    },
    [draft.file],
  );

  const send = async ({file, choices, answers, trial}: Draft, dryRun: boolean, waitMs = 0) => {
    latest.current?.abort();
    latest.current = new AbortController();
    const {signal} = latest.current;
    const update = (changes: Partial<Draft>) =>
      !signal.aborted && setDraft({file, choices, answers, trial, ...changes});
    if (!file || file.size > MAX_IMPORT_BYTES) {
      update({problem: file && TOO_LARGE});
      return undefined;
    }
    update({sentShare: 0});
    await new Promise<void>(resolve => setTimeout(resolve, waitMs));
    const keysOf = (isSame: boolean) =>
      Object.keys(answers)
        .filter(key => answers[key] === isSame)
        .join();
    try {
      const input = {
        ...choices,
        columns: choices.columns?.join(),
        same: keysOf(true),
        different: keysOf(false),
        dryRun,
      };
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
    setFile: (file?: PickedFile) => send({file, choices: {}, answers: {}}, true),
    choose: (changes: Choices) => {
      // Another sheet has other rows under the same numbers.
      const answers = changes.sheet === undefined ? draft.answers : {};
      return send({...draft, answers, choices: {...draft.choices, ...changes}}, true);
    },
    answer: (key: string, isSame: boolean) =>
      send({...draft, answers: {...draft.answers, [key]: isSame}}, true, NEXT_ANSWER_MS),
    start: () => send(draft, false),
  };
};

import {useCallback} from 'react';

import {readProblem} from '../../../contract/problems/problems';
import {useTranslation} from './useTranslation';

export type ShownProblem = {code?: string; message?: string; values?: Record<string, unknown>};

const readMessage = (message: string): ShownProblem =>
  message.includes(' ') ? {message} : readProblem(message);

/** Translates a server or validation error. A sentence is returned unchanged. */
export const useProblemText = () => {
  const {t} = useTranslation();

  return useCallback(
    (problem: ShownProblem | string): string => {
      const {code, message, values} = typeof problem === 'string' ? readMessage(problem) : problem;
      const text = t(`problems:${code}`, {defaultValue: '', replace: values});
      // A programming error's message would mean nothing to the person reading it.
      const isFault = problem instanceof Error && !code;
      return text || (!isFault && message) || t('states.unexpected');
    },
    [t],
  );
};

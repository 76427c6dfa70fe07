import {useState} from 'react';

import type {ShownProblem} from './useProblemText';

/** A form closes once its save succeeds. If it fails, the form stays open with `problem`. */
export const useSaving = (onClose: () => void) => {
  const [problem, setProblem] = useState<ShownProblem>();
  return {problem, closeAfter: (saving: Promise<unknown>) => saving.then(onClose, setProblem)};
};

import {createContext, useContext} from 'react';

import type {ShownProblem} from '../../shared/ui/useProblemText';

export type ToastAction = {label: string; onPress: () => void};

export type Toast = {
  tone: 'success' | 'warning' | 'danger' | 'accent';
  text: string;
  action?: ToastAction;
};

export const createToaster = (
  raise: (toast: Toast) => void,
  describe: (problem: ShownProblem) => string,
) => {
  const inTone = (tone: Toast['tone']) => (text: string, action?: ToastAction) =>
    raise({tone, text, action});

  return {
    success: inTone('success'),
    info: inTone('accent'),
    warning: inTone('warning'),
    error: inTone('danger'),
    /** Takes whatever a failed call threw. */
    problem: (problem: unknown) =>
      raise({tone: 'danger', text: describe((problem ?? {}) as ShownProblem)}),
  };
};

const lackProvider = () => {
  throw new Error('useToaster needs a ToasterProvider above it.');
};

export const ToasterContext = createContext(createToaster(lackProvider, lackProvider));

/** The caller does not re-render as toasts come and go. */
export const useToaster = () => useContext(ToasterContext);

import {createContext, useContext} from 'react';

import type {ShownProblem} from '../../shared/ui/useProblemText';

export type ToastAction = {label: string; onPress: () => void};

export type Toast = {
  tone: 'success' | 'warning' | 'danger' | 'accent';
  text: string;
  /** Whom or what it concerns, since it may show over another patient's screen. */
  about?: string;
  action?: ToastAction;
};

/** A new toast replaces one with the same words. */
export const wordsOf = ({text, about}: Toast) => (about ? `${text}. ${about}` : text);

type Raise = (toast: Toast) => void;
type Describe = (problem: ShownProblem) => string;

const createTones = (raise: Raise, describe: Describe) => {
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

export const createToaster = (raise: Raise, describe: Describe) => ({
  ...createTones(raise, describe),
  /** For any toast about a patient: `toaster.about(name).success(text)`. */
  about: (about: string | undefined) => createTones(toast => raise({...toast, about}), describe),
});

const lackProvider = () => {
  throw new Error('useToaster needs a ToasterProvider above it.');
};

export const ToasterContext = createContext(createToaster(lackProvider, lackProvider));

/** The caller does not re-render as toasts come and go. */
export const useToaster = () => useContext(ToasterContext);

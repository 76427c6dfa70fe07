import {createContext, useContext, useMemo} from 'react';

import {type ShownProblem, useProblemText} from '../../shared/ui/useProblemText';

export type ToastAction = {label: string; onPress: () => void};

export type Toast = {
  tone: 'success' | 'warning' | 'danger' | 'accent';
  text: string;
  action?: ToastAction;
};

export const RaiseToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useToaster needs a ToasterProvider above it.');
});

/** The caller does not re-render as toasts come and go. */
export const useToaster = () => {
  const raise = useContext(RaiseToastContext);
  const describe = useProblemText();

  return useMemo(() => {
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
  }, [raise, describe]);
};

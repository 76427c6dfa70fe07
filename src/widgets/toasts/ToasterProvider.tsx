import {createContext, type ReactNode, useCallback, useEffect, useMemo, useState} from 'react';

import {createToaster, type Toast, ToasterContext, wordsOf} from '../../features/toasts/useToaster';
import {durationsMs} from '../../shared/theme/motion';
import {useProblemText} from '../../shared/ui/useProblemText';

const MAX_TOASTS = 5;
const READING_MS_PER_LETTER = 60;

type TimedToast = Toast & {endsAt: number};

export const ToastListContext = createContext<{toasts: Toast[]; dismiss: (toast: Toast) => void}>({
  toasts: [],
  dismiss: () => {},
});

const durationMsOf = (toast: Toast) =>
  Math.max(
    durationsMs.toast * (toast.action ? 2 : 1),
    wordsOf(toast).length * READING_MS_PER_LETTER,
  );

export const ToasterProvider = ({children}: {children: ReactNode}) => {
  const describe = useProblemText();
  const [toasts, setToasts] = useState<TimedToast[]>([]);

  const show = useCallback((toast: Toast) => {
    const timed = {...toast, endsAt: Date.now() + durationMsOf(toast)};
    setToasts(shown =>
      [timed, ...shown.filter(other => wordsOf(other) !== wordsOf(toast))].slice(0, MAX_TOASTS),
    );
  }, []);

  const dismiss = useCallback(
    (toast: Toast) => setToasts(shown => shown.filter(other => other !== toast)),
    [],
  );

  useEffect(() => {
    const timers = toasts.map(toast => setTimeout(() => dismiss(toast), toast.endsAt - Date.now()));
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [toasts, dismiss]);

  const toaster = useMemo(() => createToaster(show, describe), [show, describe]);
  const list = useMemo(() => ({toasts, dismiss}), [toasts, dismiss]);

  return (
    <ToasterContext value={toaster}>
      <ToastListContext value={list}>{children}</ToastListContext>
    </ToasterContext>
  );
};

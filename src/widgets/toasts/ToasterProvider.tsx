import {createContext, type ReactNode, useCallback, useEffect, useMemo, useState} from 'react';

import {createToaster, type Toast, ToasterContext, wordsOf} from '../../features/toasts/useToaster';
import {durationsMs} from '../../shared/theme/motion';
import {useLayout} from '../../shared/theme/useLayout';
import {useProblemText} from '../../shared/ui/useProblemText';

const MAX_TOASTS = 5;
const READING_MS_PER_LETTER = 60;

export const ToastListContext = createContext<{toasts: Toast[]; dismiss: (toast: Toast) => void}>({
  toasts: [],
  dismiss: () => {},
});

const durationMsOf = (toast: Toast) =>
  Math.max(
    durationsMs.toast * (toast.action ? 2 : 1),
    wordsOf(toast).length * READING_MS_PER_LETTER,
  );

const isProblem = ({tone}: Toast) => tone === 'danger' || tone === 'warning';

export const ToasterProvider = ({children}: {children: ReactNode}) => {
  const describe = useProblemText();
  const [toasts, setToasts] = useState<Toast[]>([]);
  const [endTimes] = useState(() => new WeakMap<Toast, number>());
  const {isWide} = useLayout();

  const show = useCallback((toast: Toast) => {
    setToasts(all =>
      [toast, ...all.filter(other => wordsOf(other) !== wordsOf(toast))].slice(0, MAX_TOASTS),
    );
  }, []);

  const dismiss = useCallback(
    (toast: Toast) => setToasts(all => all.filter(other => other !== toast)),
    [],
  );

  // A pile would cover the list on a phone, so it shows only the newest.
  const shown = useMemo(() => (isWide ? toasts : toasts.slice(0, 1)), [isWide, toasts]);

  useEffect(() => {
    // A problem must be read, so its time starts afresh whenever it comes back into view.
    const timers = toasts.flatMap(toast => {
      if (isProblem(toast) && !shown.includes(toast)) {
        endTimes.delete(toast);
        return [];
      }
      const endsAt = endTimes.get(toast) ?? Date.now() + durationMsOf(toast);
      endTimes.set(toast, endsAt);
      return setTimeout(() => dismiss(toast), endsAt - Date.now());
    });
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [toasts, shown, endTimes, dismiss]);

  const toaster = useMemo(() => createToaster(show, describe), [show, describe]);
  const list = useMemo(() => ({toasts: shown, dismiss}), [shown, dismiss]);

  return (
    <ToasterContext value={toaster}>
      <ToastListContext value={list}>{children}</ToastListContext>
    </ToasterContext>
  );
};

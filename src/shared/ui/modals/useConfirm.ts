import {createContext, useCallback, useContext} from 'react';

import {useTranslation} from '../useTranslation';
import type {Question} from './Dialog';

export const ConfirmContext = createContext<(question: Question | null) => Promise<boolean>>(() =>
  Promise.reject(new Error('useConfirm needs a ConfirmProvider above it.')),
);

/** `if (await confirm({title, confirmLabel})) …`. Passing `null` withdraws the open question. */
export const useConfirm = () => useContext(ConfirmContext);

export const useConfirmDiscard = () => {
  const {t} = useTranslation();
  const confirm = useConfirm();

  return useCallback(
    () =>
      confirm({
        title: t('discard.title'),
        confirmLabel: t('actions.discard'),
        cancelLabel: t('discard.keep'),
        isDanger: true,
      }),
    [confirm, t],
  );
};

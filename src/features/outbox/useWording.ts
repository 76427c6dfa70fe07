import {useCallback} from 'react';

import {useTranslation} from '../../shared/ui/useTranslation';
import type {Wording} from './write';

/** A write from an older release may name a text that has since gone, so there is a fallback. */
export const useWording = () => {
  const {t} = useTranslation('outbox');

  return useCallback(
    (wording: Wording | undefined): string =>
      wording
        ? t(wording.key, {
            defaultValue: t('title'),
            replace: wording.values,
            count: Number(wording.values?.count ?? 1),
          })
        : '',
    [t],
  );
};

import {useEffect} from 'react';

import {useAppSelector} from '../../features/redux/hooks';
import {useSessionControl} from '../../features/session/useSession';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';

/** It stays until answered, so that the touch which answers it lands on nothing underneath. */
export const IdleWarning = () => {
  const {t} = useTranslation('outbox');
  const confirm = useConfirm();
  const {noteActivity} = useSessionControl();
  const isLockNear = useAppSelector(state => state.health.isLockNear);

  useEffect(() => {
    if (isLockNear) {
      void confirm({
        title: t('idle.title'),
        text: t('idle.text'),
        confirmLabel: t('idle.stay'),
        cancelLabel: null,
      }).then(isStaying => isStaying && noteActivity());
    }
  }, [isLockNear, confirm, noteActivity, t]);

  return null;
};

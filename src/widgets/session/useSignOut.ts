import {useCallback} from 'react';

import {selectListedWrites} from '../../features/outbox/outboxSlice';
import {useAppStore} from '../../features/redux/hooks';
import {useSessionControl} from '../../features/session/useSession';
import {useIsStorageEvictable} from '../../shared/device/useIsStorageEvictable';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Signs out, after a warning if any write is unsent. */
export const useSignOut = () => {
  const {t} = useTranslation('outbox');
  const store = useAppStore();
  const confirm = useConfirm();
  const {signOut} = useSessionControl();
  const isEvictable = useIsStorageEvictable();

  return useCallback(async () => {
    const count = selectListedWrites(store.getState()).length;
    const isConfirmed =
      count === 0 ||
      (await confirm({
        title: t('signOut.title', {count}),
        text: t('signOut.text') + (isEvictable ? ` ${t('storage.evictable')}` : ''),
        confirmLabel: t('signOut.confirm'),
        cancelLabel: t('signOut.stay'),
        isDanger: true,
      }));
    if (isConfirmed) {
      await signOut();
    }
  }, [store, confirm, signOut, isEvictable, t]);
};

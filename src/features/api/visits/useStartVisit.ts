import {useCallback} from 'react';
import {v4 as newId} from 'uuid';

import {clinicToday, serverNow} from '../../clock/serverTime';
import {enqueue} from '../../outbox/outboxActions';
import {useAppStore} from '../../redux/hooks';
import {startVisit} from './visitWrites';

/** Resolves with the new visit's ID once it is on disk, with or without a connection. */
export const useStartVisit = () => {
  const store = useAppStore();
  return useCallback(
    async (patientId: string, patientName = '') => {
      const state = store.getState();
      const {member} = state.session;
      const id = newId();
      await store.dispatch(
        enqueue(
          startVisit({
            id,
            clinicId: member?.clinicId ?? '',
            patientId,
            patientName,
            doctorId: member?.id ?? '',
            doctorName: member?.displayName ?? '',
            date: clinicToday(state),
            notes: '',
            diagnosis: '',
            status: 'open',
            createdAt: new Date(serverNow(state)).toISOString(),
            finishedAt: null,
          }),
        ),
      );
      return id;
    },
    [store],
  );
};

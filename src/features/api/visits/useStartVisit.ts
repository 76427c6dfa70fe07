import {v4 as newId} from 'uuid';

import {clinicToday, serverNow} from '../../clock/serverTime';
import {enqueue} from '../../outbox/outboxActions';
import {useAppStore} from '../../redux/hooks';
import type {RootState} from '../../redux/storeTypes';
import {UNWRITTEN} from './visitText';
import {startVisit} from './visitWrites';

/** The write that starts a visit of the signed-in doctor's, now. */
export const newVisitWrite = (
  state: RootState,
  patientId: string,
  patientName: string,
  id = newId(),
) => {
  const {member} = state.session;
  return startVisit({
    id,
    clinicId: member?.clinicId ?? '',
    patientId,
    patientName,
    doctorId: member?.id ?? '',
    doctorName: member?.displayName ?? '',
    date: clinicToday(state),
    ...UNWRITTEN,
    status: 'open',
    createdAt: new Date(serverNow(state)).toISOString(),
    finishedAt: null,
    amendedAt: null,
    hasLetters: false,
  });
};

/** Resolves with the new visit's ID once it is on disk, with or without a connection. */
export const useStartVisit = () => {
  const store = useAppStore();
  return async (patientId: string, patientName = '') => {
    const write = newVisitWrite(store.getState(), patientId, patientName);
    await store.dispatch(enqueue(write));
    return write.input.id;
  };
};

import {useCallback} from 'react';
import {v4 as newId} from 'uuid';

import type {Patient} from '../../../../contract/schemas/patients';
import {clinicToday} from '../../clock/serverTime';
import {useSend} from '../../outbox/useSend';
import {useAppStore} from '../../redux/hooks';
import {useToaster} from '../../toasts/useToaster';
import {invalidateTags} from '../../cache/api';
import {pickShown, useRecordSource} from '../../cache/useSource';
import type {ShownEntry} from './applyPendingToQueue';
import {queueApi} from './queueApi';
import {changeEntry, checkIn, type QueueChange} from './queueWrites';

/** The read's loading state. The entries themselves come from the selectors. */
export const useQueueSource = () =>
  useRecordSource(queueApi.useQueueQuery(undefined, {selectFromResult: pickShown}));

/** Resolves with the entry, or with nothing while it waits to be sent. */
export const useCheckIn = () => {
  const send = useSend();
  const store = useAppStore();
  return useCallback(
    async (
      {id: patientId, name, code, dob, dobIsEstimate, sex}: Patient,
      doctorId: string,
      complaint?: string,
      appointmentId?: string,
    ) => {
      const id = newId();
      const patient = {name, code, dob, dobIsEstimate, sex};
      const entry = await send(
        checkIn({
          id,
          doctorId,
          patientId,
          patient,
          complaint,
          appointmentId,
          date: clinicToday(store.getState()),
        }),
      );
      return entry && {...entry, isRepeat: entry.id !== id};
    },
    [send, store],
  );
};

/** A refusal is shown and the queue fetched again. Resolves with the entry if the server took the change. */
export const useChangeEntry = () => {
  const send = useSend();
  const store = useAppStore();
  const toaster = useToaster();
  return useCallback(
    ({id, patient}: ShownEntry, change: QueueChange) =>
      send(changeEntry({id, name: patient.name, change})).catch(error => {
        toaster.about(patient.name).problem(error);
        store.dispatch(invalidateTags(['Queue']));
        return undefined;
      }),
    [send, store, toaster],
  );
};

import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';

import {toE164} from '../../../../contract/rules/toE164';
import type {Patient} from '../../../../contract/schemas/patients';
import type {MaybeUnsent} from '../../outbox/definePending';
import type {QueuedWrite} from '../../outbox/write';
import type {RootState} from '../../redux/storeTypes';
import {selectClinic} from '../../session/sessionSlice';
import {selectPatientList} from './patientsApi';
import {pendingPatients} from './pendingPatients';

/** Until the server has registered a patient, their `code` is empty. */
export type ShownPatient = MaybeUnsent<Patient>;

// The list is too long to apply each write to all of it.
const selectWritesByPatient = createSelector([pendingPatients.selectWrites], writes => {
  const byId = new Map<string, QueuedWrite[]>();
  for (const write of writes as QueuedWrite<{id: string}>[]) {
    byId.set(write.input.id, [...(byId.get(write.input.id) ?? []), write]);
  }
  return byId;
});

/** Finds the newest copy of a record, with its queued writes applied. It follows merges. */
export const selectFindPatient = createSelector(
  [selectPatientList, selectWritesByPatient, selectClinic],
  (list, writesById, clinic) => {
    const applyPending = weakMapMemoize((id: string, stored?: Patient) =>
      pendingPatients.apply(stored ? [stored] : [], writesById.get(id) ?? [], {
        clinic,
        readPhone: toE164,
      }),
    );

    const find = (id: string, fetched?: Patient): ShownPatient | undefined => {
      const listed = list?.byId.get(fetched?.id ?? id);
      const stored = listed && listed.revision >= (fetched?.revision ?? 0) ? listed : fetched;
      const [patient] = applyPending(stored?.id ?? id, stored);
      return patient?.mergedIntoId ? find(patient.mergedIntoId) : patient;
    };

    return find;
  },
);

export const selectPatient = (state: RootState, id: string) => selectFindPatient(state)(id);

/** The patients that this device has registered or changed, and the list may not show yet. */
export const selectChangedPatients = createSelector(
  [selectWritesByPatient, selectFindPatient],
  (writesById, find) => [...writesById.keys()].flatMap(id => find(id) ?? []).reverse(),
);

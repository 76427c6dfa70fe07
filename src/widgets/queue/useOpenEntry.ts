import {useCallback, useRef} from 'react';
import {StackActions} from '@react-navigation/native';
import {shallowEqual} from 'react-redux';

import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import {changeEntry, checkIn} from '../../features/api/queue/queueWrites';
import {selectOwnLine} from '../../features/api/queue/selectQueue';
import {showWhileSaving, takePreparedId} from '../../features/api/visits/startingVisits';
import {newVisitWrite} from '../../features/api/visits/useStartVisit';
import {finishVisit, type VisitSubject} from '../../features/api/visits/visitWrites';
import {rootNavigation} from '../../features/navigation/rootNavigation';
import {enqueue} from '../../features/outbox/outboxActions';
import type {NewWrite} from '../../features/outbox/write';
import {useAppStore} from '../../features/redux/hooks';
import type {AppThunk} from '../../features/redux/storeTypes';
import {useToaster} from '../../features/toasts/useToaster';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';
import {readRecord} from './readRecord';

// An unsent check-in may find the patient already queued under another ID, so it opens by patient.
const openingWrite = (
  {id, doctorId, patientId, patient, date, joiningKey}: ShownEntry,
  visitId: string,
) =>
  joiningKey
    ? checkIn({id, doctorId, patientId, patient, date, visitId})
    : changeEntry({id, name: patient.name, change: {status: 'in_consultation', visitId}});

const showConsultation = ({visitId, patientId}: Pick<ShownEntry, 'visitId' | 'patientId'>) => {
  if (!visitId) {
    return;
  }
  const current = rootNavigation.getCurrentRoute();
  const params = {visitId, patientId};
  // From one consultation to another, only a replace uses the screen that was preloaded.
  if (current?.name === 'Consultation' && !shallowEqual(current.params, params)) {
    rootNavigation.dispatch(StackActions.replace('Consultation', params));
  } else {
    rootNavigation.navigate('Consultation', params);
  }
};

const returnFrom = (finished?: VisitSubject) =>
  finished ? showConsultation(finished) : rootNavigation.canGoBack() && rootNavigation.goBack();

/** A visit to finish first is saved in the same step. If that fails, the screen goes back. */
const callPatient =
  (entry: ShownEntry, finished?: VisitSubject): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const {patientId, patient} = entry;
    const save = (...writes: [NewWrite, ...NewWrite[]]) =>
      dispatch(finished ? enqueue(finishVisit(finished), ...writes) : enqueue(...writes));

    if (patient.code) {
      await dispatch(readRecord(patientId));
    }
    if (entry.visitId) {
      // Until this is saved, their screen would say that they have been sent back to wait.
      await save(openingWrite(entry, entry.visitId));
      showConsultation(entry);
      return;
    }
    const start = newVisitWrite(getState(), patientId, patient.name, takePreparedId(patientId));
    const visit = start.input;
    const saving = showWhileSaving(visit, save(openingWrite(entry, visit.id), start));
    showConsultation({visitId: visit.id, patientId});
    await saving.catch(error => {
      returnFrom(finished);
      throw error;
    });
  };

/** Opens the Consultation at once, without waiting for the server. */
export const useOpenEntry = () => {
  const {t} = useTranslation('queue');
  const store = useAppStore();
  const confirm = useConfirm();
  const toaster = useToaster();
  const isOpening = useRef(false);

  const open = useCallback(
    async (entry: ShownEntry, finished?: VisitSubject) => {
      const current = selectOwnLine(store.getState())?.current;
      if (!current || current.visitId === finished?.visitId) {
        return store.dispatch(callPatient(entry, finished));
      }
      if (finished) {
        await store.dispatch(enqueue(finishVisit(finished)));
      }
      const question = {
        title: t('finishFirst.title'),
        text: t('finishFirst.text', {name: current.patient.name}),
        confirmLabel: t('finishFirst.confirm'),
      };
      if (current.id === entry.id || (await confirm(question))) {
        showConsultation(current);
      }
    },
    [confirm, store, t],
  );

  return useCallback(
    async (entry: ShownEntry, finished?: VisitSubject) => {
      if (!isOpening.current) {
        isOpening.current = true;
        await open(entry, finished).catch(toaster.problem);
        isOpening.current = false;
      }
    },
    [open, toaster],
  );
};

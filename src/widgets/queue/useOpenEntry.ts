import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import {changeEntry, checkIn} from '../../features/api/queue/queueWrites';
import {selectOwnLine} from '../../features/api/queue/selectQueue';
import {newVisitWrite} from '../../features/api/visits/useStartVisit';
import {finishVisit, type VisitSubject} from '../../features/api/visits/visitWrites';
import {rootNavigation} from '../../features/navigation/rootNavigation';
import {enqueue} from '../../features/outbox/outboxActions';
import type {NewWrite} from '../../features/outbox/write';
import {useAppStore} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {readChart} from './readAhead';

// An unsent check-in may find the patient already queued under another ID, so it opens by patient.
const openingWrite = (
  {id, doctorId, patientId, patient, date, joiningKey}: ShownEntry,
  visitId: string,
) =>
  joiningKey
    ? checkIn({id, doctorId, patientId, patient, date, visitId})
    : changeEntry({id, name: patient.name, change: {status: 'in_consultation', visitId}});

const showConsultation = ({visitId, patientId}: Pick<ShownEntry, 'visitId' | 'patientId'>) => {
  if (visitId) {
    rootNavigation.navigate('Consultation', {visitId, patientId});
  }
};

/**
 * Opens the Consultation as soon as the visit is on disk, without waiting for the server. A visit
 * to finish first is saved in the same step.
 */
export const useOpenEntry = () => {
  const {t} = useTranslation('queue');
  const store = useAppStore();
  const confirm = useConfirm();
  const toaster = useToaster();
  const isOpening = useRef(false);

  const call = useCallback(
    async (entry: ShownEntry, finished?: VisitSubject) => {
      const {patientId, patient} = entry;
      const visit = newVisitWrite(store.getState(), patientId, patient.name);
      const visitId = entry.visitId ?? visit.input.id;
      const opening = openingWrite(entry, visitId);
      const writes: [NewWrite, ...NewWrite[]] = entry.visitId ? [opening] : [visit, opening];
      const saving = store.dispatch(
        finished ? enqueue(finishVisit(finished), ...writes) : enqueue(...writes),
      );
      if (patient.code) {
        store.dispatch(readChart(patientId));
      }

      // Navigating as the store changes makes the two one render, with no screen in between.
      let isShown = false;
      const stop = store.subscribe(() => {
        if (!isShown && selectOwnLine(store.getState())?.current?.visitId === visitId) {
          isShown = true;
          showConsultation({visitId, patientId});
        }
      });
      await saving.finally(stop);
      if (!isShown) {
        showConsultation({visitId, patientId});
      }
    },
    [store],
  );

  const open = useCallback(
    async (entry: ShownEntry, finished?: VisitSubject) => {
      const current = selectOwnLine(store.getState())?.current;
      if (!current || current.visitId === finished?.visitId) {
        return call(entry, finished);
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
    [call, confirm, store, t],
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

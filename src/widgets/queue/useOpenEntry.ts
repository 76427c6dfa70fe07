import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {prescriptionsApi} from '../../features/api/prescriptions/prescriptionsApi';
import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import {changeEntry, checkIn} from '../../features/api/queue/queueWrites';
import {selectOwnLine} from '../../features/api/queue/selectQueue';
import {newVisitWrite} from '../../features/api/visits/useStartVisit';
import {rootNavigation} from '../../features/navigation/rootNavigation';
import {enqueue} from '../../features/outbox/outboxActions';
import {useAppStore} from '../../features/redux/hooks';
import type {AppThunk} from '../../features/redux/storeTypes';
import {useToaster} from '../../features/toasts/useToaster';
import {useConfirm} from '../../shared/ui/modals/useConfirm';

// An unsent check-in may find the patient already queued under another ID, so it opens by patient.
const openingWrite = (
  {id, doctorId, patientId, patient, date, joiningKey}: ShownEntry,
  visitId: string,
) =>
  joiningKey
    ? checkIn({id, doctorId, patientId, patient, date, visitId})
    : changeEntry({id, name: patient.name, change: {status: 'in_consultation', visitId}});

// Only the next patient's history is prefetched. A patient with no code has none yet.
const prefetchHistory =
  ({patientId, patient}: ShownEntry): AppThunk =>
  dispatch => {
    if (patient.code !== '') {
      void dispatch(
        prescriptionsApi.endpoints.prescriptions.initiate({patientId}, {subscribe: false}),
      );
    }
  };

const showConsultation = ({visitId, patientId}: Pick<ShownEntry, 'visitId' | 'patientId'>) => {
  if (visitId) {
    rootNavigation.navigate('Consultation', {visitId, patientId});
  }
};

/** Opens the Consultation as soon as the visit is on disk, without waiting for the server. */
export const useOpenEntry = () => {
  const {t} = useTranslation('queue');
  const store = useAppStore();
  const confirm = useConfirm();
  const toaster = useToaster();
  const isOpening = useRef(false);

  const open = useCallback(
    async (entry: ShownEntry) => {
      const current = selectOwnLine(store.getState())?.current;
      if (!current) {
        store.dispatch(prefetchHistory(entry));
        const visit = newVisitWrite(store.getState(), entry.patientId, entry.patient.name);
        const visitId = entry.visitId ?? visit.input.id;
        const opening = openingWrite(entry, visitId);
        await (entry.visitId
          ? store.dispatch(enqueue(opening))
          : store.dispatch(enqueue(visit, opening)));
        showConsultation({...entry, visitId});
        return;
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
    async (entry: ShownEntry) => {
      if (!isOpening.current) {
        isOpening.current = true;
        await open(entry).catch(toaster.problem);
        isOpening.current = false;
      }
    },
    [open, toaster],
  );
};

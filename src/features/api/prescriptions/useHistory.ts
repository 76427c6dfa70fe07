import {useMemo} from 'react';

import {listRunningCourses} from '../../../../contract/rules/safety/runningCourses';
import type {Prescription} from '../../../../contract/schemas/prescriptions';
import {useToday} from '../../clock/useClock';
import {useAppSelector} from '../../redux/hooks';
import {useReportViews} from '../audit/useReportViews';
import {useListedRecord} from '../../cache/useListedRecord';
import {pickShownPages, usePagedSource, useRecordSource} from '../../cache/useSource';
import {NO_RECORDS, useIsUnregistered} from '../patients/useIsUnregistered';
import {
  prescriptionsApi,
  usePrescriptionQuery,
  usePrescriptionsInfiniteQuery,
} from './prescriptionsApi';
import {cancelPrescription, finalise} from './prescriptionWrites';

/** Only the server changes a status. `queued` says what this device has yet to tell it. */
export type ShownPrescription = Prescription & {
  queued?: 'finalise' | 'stuck' | 'cancel';
  writtenOn?: string;
};

type QueuedFinalise = ReturnType<typeof finalise.selectAll>[number];
type QueuedCancels = ReturnType<typeof cancelPrescription.selectPending>;

export const dateOfPrescription = ({signed, writtenOn, createdAt}: ShownPrescription) =>
  signed?.date ?? writtenOn ?? createdAt.slice(0, 10);

export const isWithdrawn = ({status, queued}: ShownPrescription) =>
  status === 'cancelled' || queued === 'cancel';

const fromQueue = ({input, reply, status, queuedAt}: QueuedFinalise): ShownPrescription =>
  reply ?? {
    ...input.draft,
    clinicId: '',
    doctorId: '',
    pharmacyId: input.draft.pharmacyId ?? null,
    status: 'draft',
    queued: status === 'waiting' ? 'finalise' : 'stuck',
    writtenOn: input.date,
    signed: null,
    confirmedWarnings: input.confirmed,
    heldWarnings: [],
    lateAllergies: [],
    notSupplied: [],
    createdAt: queuedAt,
    sentAt: null,
    closedAt: null,
  };

const withCancel = (shown: ShownPrescription, cancels: QueuedCancels): ShownPrescription => {
  const cancel = cancels.find(({input}) => input.prescription.id === shown.id);
  return cancel && shown.status === 'sent' ? (cancel.reply ?? {...shown, queued: 'cancel'}) : shown;
};

/** A patient's finalised prescriptions, newest first. `known` holds the queued ones even offline. */
export const useHistory = (patientId: string) => {
  const skip = useIsUnregistered(patientId);
  const source = usePagedSource<Prescription>(
    usePrescriptionsInfiniteQuery({patientId}, {selectFromResult: pickShownPages, skip}),
  );
  const finalised = useAppSelector(finalise.selectAll);
  const cancels = useAppSelector(cancelPrescription.selectPending);
  const stored = skip ? NO_RECORDS : source.items;

  const known = useMemo(() => {
    const queued = finalised
      .filter(({input, status}) => input.draft.patientId === patientId && status !== 'refused')
      .filter(({input}) => !stored?.some(({id}) => id === input.draft.id))
      .map(fromQueue)
      .reverse();
    return [...queued, ...(stored ?? [])].map(shown => withCancel(shown, cancels));
  }, [stored, finalised, cancels, patientId]);

  return useMemo(() => ({...source, items: stored && known, known}), [source, stored, known]);
};

/** Opening a patient's record counts as a view of their prescriptions, whichever tab shows. */
export const useReportHistoryViews = (patientId: string, {items}: ReturnType<typeof useHistory>) =>
  useReportViews('prescription', patientId, items);

export const useRunningCourses = (history: readonly ShownPrescription[]) => {
  const today = useToday();
  return useMemo(() => {
    const standing = history.filter(shown => !isWithdrawn(shown));
    return listRunningCourses(
      standing.map(shown => ({date: dateOfPrescription(shown), items: shown.items})),
      today,
    );
  }, [history, today]);
};

export const usePrescription = (id: string) => {
  const source = useListedRecord(
    useRecordSource<Prescription>(usePrescriptionQuery(id)),
    id,
    prescriptionsApi.endpoints.prescriptions,
  );
  const cancels = useAppSelector(cancelPrescription.selectPending);
  useReportViews('prescription', id, source.data && [source.data]);
  return {...source, data: source.data && withCancel(source.data, cancels)};
};

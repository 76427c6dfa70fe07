import type {
  Prescription,
  PrescriptionItem,
  Warning,
} from '../../../../contract/schemas/prescriptions';
import {defineWrite} from '../../outbox/defineWrite';
import type {WritePlan} from '../../outbox/write';
import {changeTags, readTags} from '../../cache/tags';
import {writeTitle} from '../visits/visitWrites';

export type Draft = {
  id: string;
  visitId: string;
  patientId: string;
  items: PrescriptionItem[];
  groupIds: string[];
  /** Null is "No pharmacy (print)". Undefined leaves it to the doctor's default. */
  pharmacyId?: string | null;
};

type Finalising = {draft: Draft; confirmed: Warning[]; patientName: string; date: string};

type Cancelling = {
  prescription: Pick<Prescription, 'id' | 'patientId' | 'pharmacyId'>;
  patientName: string;
  /** The draft that replaces it, which must not be sent unless this succeeds. */
  copyId?: string;
};

const caveatFor = (pharmacyId: Draft['pharmacyId']) =>
  pharmacyId ? ({key: 'records:prescription.pharmacyNotTold'} as const) : undefined;

const post = (
  {patientId, ...draft}: Draft,
  status: 'draft' | 'sent',
  confirmed: Warning[] = [],
): WritePlan<Prescription> => ({
  method: 'POST',
  path: '/prescriptions',
  body: {...draft, status, confirmedWarnings: confirmed.map(warning => warning.key)},
  needs: [draft.visitId, draft.id, ...draft.items.map(item => item.medicineId)],
  slot: `${status}:${draft.id}`,
  fix: {screen: 'Consultation', params: {visitId: draft.visitId, patientId}},
});

export const saveDraft = defineWrite<{draft: Draft; patientName: string}, Prescription>(
  'saveDraft',
  ({draft, patientName}) => ({
    ...post(draft, 'draft'),
    refreshes: readTags('Prescription'),
    title: writeTitle('draft', patientName),
  }),
);

export const finalise = defineWrite<Finalising, Prescription>(
  'finalise',
  ({draft, confirmed, patientName}) => ({
    ...post(draft, 'sent', confirmed),
    refreshes: [...changeTags('Prescription', draft.patientId), 'Habit'],
    title: writeTitle('finalise', patientName),
    caveat: caveatFor(draft.pharmacyId),
    onEarlierDay: 'confirm',
  }),
);

export const deleteDraft = defineWrite<Draft>('deleteDraft', draft => ({
  method: 'DELETE',
  path: `/prescriptions/${draft.id}`,
  needs: [draft.visitId, draft.id],
  refreshes: readTags('Prescription'),
}));

export const cancelPrescription = defineWrite<Cancelling, Prescription>(
  'cancelPrescription',
  ({prescription, patientName, copyId}) => ({
    method: 'PATCH',
    path: `/prescriptions/${prescription.id}`,
    body: {status: 'cancelled'},
    creates: copyId ? [copyId] : [],
    refreshes: changeTags('Prescription', prescription.patientId),
    title: writeTitle('cancel', patientName),
    caveat: caveatFor(prescription.pharmacyId),
    fix: {screen: 'Prescription', params: {prescriptionId: prescription.id}},
  }),
);

import type {
  ChangePrescriptionInput,
  HandoverInput,
  Prescription,
  PrescriptionItem,
  Warning,
} from '../../../../contract/schemas/prescriptions';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';
import type {WritePlan} from '../../outbox/write';
import {changeTags, readTags} from '../../cache/tags';

export type Draft = {
  id: string;
  visitId: string;
  patientId: string;
  items: PrescriptionItem[];
  groupIds: string[];
  /** Null is "No pharmacy (print)". Undefined leaves it to the doctor's default. */
  pharmacyId?: string | null;
};

/** What the doctor answered. Each of `replaced` is about an undispensed item of an earlier prescription. */
export type WarningAnswers = {confirmed: Warning[]; replaced?: Warning[]};

type Finalising = WarningAnswers & {draft: Draft; patientName: string; date: string};

type Cancelling = {
  prescription: Pick<Prescription, 'id' | 'patientId' | 'pharmacyId'>;
  patientName: string;
  /** The draft that replaces it, which must not be sent unless this succeeds. */
  copyId?: string;
  keepsGivenHere?: boolean;
};

export const listReplacedIds = (replaced?: Warning[]) =>
  replaced?.flatMap(({values}) => values.prescriptionId ?? []);

export const isReplacedBy = (
  {replaced = []}: WarningAnswers,
  prescriptionId: string | null,
  {name}: {name: string},
) => replaced.some(({values}) => values.prescriptionId === prescriptionId && values.other === name);

const tagsOf = (patientId: string) => [
  ...changeTags('Prescription', patientId),
  ...changeTags('Chart', patientId),
];

const caveatFor = (pharmacyId: Draft['pharmacyId']) =>
  pharmacyId ? ({key: 'records:prescription.pharmacyNotTold'} as const) : undefined;

const post = (
  {patientId, ...draft}: Draft,
  status: 'draft' | 'sent',
  {confirmed, replaced}: WarningAnswers = {confirmed: []},
): WritePlan<Prescription> => ({
  ...toRequest('POST /prescriptions', {
    ...draft,
    status,
    confirmedWarnings: confirmed.map(({key}) => key),
    replaces: listReplacedIds(replaced),
  }),
  needs: [draft.visitId, draft.id, ...draft.items.map(item => item.medicineId)],
  slot: `${status}:${draft.id}`,
  fix: {screen: 'Consultation', params: {visitId: draft.visitId, patientId}},
});

export const saveDraft = defineWrite(
  'saveDraft',
  ({draft, patientName}: {draft: Draft; patientName: string}) => ({
    ...post(draft, 'draft'),
    refreshes: readTags('Prescription'),
    isShownWhole: true,
    title: {key: 'prescribing:writes.draft', values: {name: patientName}},
  }),
);

export const finalise = defineWrite('finalise', ({draft, patientName, ...answers}: Finalising) => ({
  ...post(draft, 'sent', answers),
  refreshes: [...tagsOf(draft.patientId), 'Habit'],
  title: {key: 'prescribing:writes.finalise', values: {name: patientName}},
  caveat: caveatFor(draft.pharmacyId),
  onEarlierDay: 'confirm',
}));

export const deleteDraft = defineWrite('deleteDraft', (draft: Draft) => ({
  ...toRequest('DELETE /prescriptions/:id', {id: draft.id}),
  needs: [draft.visitId, draft.id],
  refreshes: readTags('Prescription'),
}));

export const cancelPrescription = defineWrite(
  'cancelPrescription',
  ({prescription, patientName, copyId, keepsGivenHere}: Cancelling) => ({
    ...toRequest('PATCH /prescriptions/:id', {
      id: prescription.id,
      status: 'cancelled',
      keepsGivenHere,
    }),
    creates: copyId ? [copyId] : [],
    refreshes: tagsOf(prescription.patientId),
    title: {key: 'prescribing:writes.cancel', values: {name: patientName}},
    caveat: caveatFor(prescription.pharmacyId),
    fix: {screen: 'Prescription', params: {prescriptionId: prescription.id}},
  }),
);

export type Supply = ChangePrescriptionInput & {status?: 'dispensed'};
type Supplying = Pick<Prescription, 'id' | 'patientId'> & {
  patientName: string;
  supply: Supply;
  isHandover: boolean;
};

export const recordSupply = defineWrite(
  'recordSupply',
  ({id, patientId, patientName, supply, isHandover}: Supplying) => ({
    ...toRequest('PATCH /prescriptions/:id', {id, ...supply}),
    refreshes: changeTags('Prescription', patientId),
    title: {
      key: `centres:writes.${isHandover ? 'dispensed' : 'notSupplied'}`,
      values: {name: patientName},
    },
    caveat: {key: isHandover ? 'centres:dispense.unchecked' : 'centres:writes.doctorNotTold'},
    fix: {screen: 'Dispense', params: {prescriptionId: id}},
  }),
);

/** Follows a `recordSupply` that got no answer, so that the doctor is told if the server refuses it. */
export const reportHandover = defineWrite(
  'reportHandover',
  ({patientId, ...handover}: Pick<Prescription, 'id' | 'patientId'> & HandoverInput) => ({
    ...toRequest('POST /prescriptions/:id/handovers', handover),
    refreshes: changeTags('Prescription', patientId),
  }),
);

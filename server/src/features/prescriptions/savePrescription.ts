import {randomUUID} from 'node:crypto';

import {areSameItems, isStarterDose} from '../../../../contract/rules/prescribing/sameItems';
import {listOwed} from '../../../../contract/rules/prescribing/supply';
import {isSameMedicine} from '../../../../contract/rules/safety/checkUndispensed';
import type {
  Prescription,
  PrescriptionItem,
  SavePrescriptionInput,
} from '../../../../contract/schemas/prescriptions';
import {toMember} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {WithStatus} from '../../shared/http/route';
import {accessDenied, Refusal} from '../../shared/refusals/Refusal';
import {safetyKnowledge as knowledge} from '../medicines/catalogue';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {announcePrescription, patientAndPharmacy} from './announcePrescription';
import {finaliseDraft} from './finaliseDraft';
import {findBlockedDraftId} from './findBlockedDraftId';
import {findPrescription} from './findPrescription';
import {presentPrescription} from './presentPrescription';
import {type PrescribingRecord, readPrescribingRecord} from './readPrescribingRecord';
import {recheckPrescriptions} from './recheckPrescriptions';
import {presentCurrent, refuseInState} from './refuseInState';
import {lockReplaced, replaceEarlier} from './replaceEarlier';
import {requireMedicines} from './requireMedicines';
import {storePrescription} from './storePrescription';
import type {PrescriptionRow} from './tables';

type Answer = Prescription | WithStatus<Prescription> | Refusal;

/** A late draft or a second Finalise changes nothing. Finalising other medicines must not pass. */
const answerAlreadySent = async (call: Call, id: string, input: SavePrescriptionInput) => {
  const sent = await findPrescription(call, id);
  return input.status === 'draft' || areSameItems(sent.items, input.items)
    ? new WithStatus(200, presentPrescription(call, sent))
    : refuseInState(call, sent);
};

const requirePharmacy = ({centre}: PrescribingRecord) => {
  if (!centre) {
    throw accessDenied();
  }
  if (centre.type !== 'pharmacy') {
    throw new Refusal(400, 'not_a_pharmacy', {field: 'pharmacyId'});
  }
};

const answerSent = (call: Call, row: PrescriptionRow) => {
  for (const warning of row.confirmedWarnings) {
    call.audit('prescription.warningConfirmed', row, warning.message);
  }
  announcePrescription(call, row);
  call.notify('prescriptionSent', row, patientAndPharmacy(row));
  return presentPrescription(call, row, 'sent');
};

const answerDraft = (call: Call, row: PrescriptionRow) => {
  call.emit('prescription.changed', row.id, toMember(row.doctorId));
  if (row.heldWarnings.length === 0) {
    return presentPrescription(call, row, 'drafted');
  }
  const current = presentCurrent(call, row, 'held');
  return new Refusal(409, 'warnings_unconfirmed', {warnings: row.heldWarnings, current});
};

/** Saves a draft, or finalises it. */
export const savePrescription = async (
  call: Call<'doctor'>,
  input: SavePrescriptionInput,
): Promise<Answer> => {
  const {actor, scope, at} = call;
  const id = input.id ?? (await findBlockedDraftId(call, input)) ?? randomUUID();
  const {pharmacyId = actor.defaultPharmacyId, visitId, items, groupIds} = input;
  const startAgain = () => savePrescription(call, {...input, id});

  const record = await readPrescribingRecord(call, {id, visitId, pharmacyId});
  if (record.existing && record.existing.visitId !== visitId) {
    throw accessDenied();
  }
  if (record.existing && record.existing.status !== 'draft') {
    return answerAlreadySent(call, id, input);
  }
  if (input.pharmacyId) {
    requirePharmacy(record);
  }

  const replaced = await lockReplaced(call, record.patientId, input.replaces);
  const medicineIds = [input, ...record.earlier].flatMap(each =>
    each.items.map(item => item.medicineId),
  );
  const findMedicine = await lookUpMedicines(scope, medicineIds);
  requireMedicines(items, findMedicine);
  const isRepeated = (other: PrescriptionItem) =>
    items.some(item => isSameMedicine(item, other, {findMedicine, knowledge}));
  const earlier = record.earlier.map(each =>
    replaced.some(row => row.id === each.id)
      ? {...each, items: each.items.filter(item => !isRepeated(item))}
      : each,
  );

  const draft: PrescriptionRow = {
    id,
    clinicId: actor.clinicId,
    visitId,
    patientId: record.patientId,
    doctorId: actor.memberId,
    pharmacyId: record.centre && pharmacyId,
    items,
    groupIds,
    status: 'draft',
    signed: null,
    confirmedWarnings: [],
    heldWarnings: [],
    lateWarnings: [],
    notSupplied: [],
    uncheckedHandovers: [],
    searchKeys: null,
    createdAt: at,
    sentAt: null,
    closedAt: null,
  };
  const inputs = {record, earlier, findMedicine, confirmedKeys: input.confirmedWarnings};
  const next = input.status === 'sent' ? finaliseDraft(call, draft, inputs) : draft;
  const sentStarterIds = items
    .filter(item => next.status === 'sent' && isStarterDose(item, findMedicine(item.medicineId)))
    .map(item => item.medicineId);

  const row = await storePrescription(call, next, {
    recentCount: record.recentCount,
    sentStarterIds,
  });
  if (!row) {
    return startAgain();
  }
  if (row.status === 'draft') {
    return answerDraft(call, row);
  }
  for (const each of replaced) {
    await replaceEarlier(call, each, isRepeated);
  }
  // The pharmacy must know if something that it still owes has now been prescribed again.
  const owing = record.earlier.filter(each => each.pharmacyId && listOwed(each).length > 0);
  if (owing.some(each => each.items.some(isRepeated))) {
    await recheckPrescriptions(call, {id: row.patientId, clinicId: row.clinicId});
  }
  return {...answerSent(call, row), hasNoUsers: record.centre?.hasNoUsers ?? false};
};

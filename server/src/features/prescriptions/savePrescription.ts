import {randomUUID} from 'node:crypto';

import {listMedicineIds, withoutItems} from '../../../../contract/rules/chart/medicineHistory';
import {areSameItems, isStarterDose} from '../../../../contract/rules/prescribing/sameItems';
import {listOwed} from '../../../../contract/rules/prescribing/supply';
import {isSameMedicine} from '../../../../contract/rules/safety/checkUndispensed';
import type {CheckedItem} from '../../../../contract/rules/safety/exposure';
import type {Prescription, SavePrescriptionInput} from '../../../../contract/schemas/prescriptions';
import {toMember} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import {exceptWriter} from '../../shared/events/exceptWriter';
import type {Call} from '../../shared/http/call';
import {WithStatus} from '../../shared/http/route';
import {accessDenied, Refusal} from '../../shared/refusals/Refusal';
import {dayDone} from '../../shared/time/dayDone';
import {rebuildMedicineList} from '../chart/medicineLists';
import {safetyKnowledge as knowledge} from '../medicines/catalogue';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {announcePrescription, patientAndPharmacy} from './announcePrescription';
import {finaliseDraft} from './finaliseDraft';
import {findBlockedDraftId} from './findBlockedDraftId';
import {findPrescription} from './findPrescription';
import {hasNextDose, nextDosesSet, prescriptionChanged} from './hooks';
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

const requireLaterDoses = (call: Call<'doctor'>, {items}: SavePrescriptionInput) => {
  const index = items.findIndex(({nextDoseOn}) => nextDoseOn && nextDoseOn <= dayDone(call));
  if (index >= 0) {
    throw new Refusal(400, 'next_dose_not_later', {field: `items.${index}.nextDoseOn`});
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
  const [changed, doctor] = [ofPatient(row), toMember(row.doctorId)];
  if (row.heldWarnings.length === 0) {
    call.emit('prescription.changed', exceptWriter(call, changed), doctor);
    return presentPrescription(call, row, 'drafted');
  }
  call.emit('prescription.changed', changed, doctor);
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
  if (input.status === 'sent') {
    requireLaterDoses(call, input);
  }

  const replaced = await lockReplaced(call, record.patientId, input.replaces);
  const {medicineHistory} = record;
  const medicineIds = [...items.map(item => item.medicineId), ...listMedicineIds(medicineHistory)];
  const findMedicine = await lookUpMedicines(scope, medicineIds);
  requireMedicines(items, findMedicine);
  const isRepeated = (other: CheckedItem) =>
    !other.isGivenHere &&
    items.some(item => isSameMedicine(item, other, {findMedicine, knowledge}));
  const history = withoutItems(
    medicineHistory,
    (earlierId, item) => replaced.some(row => row.id === earlierId) && isRepeated(item),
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
    settledKeys: [],
    notSupplied: [],
    uncheckedHandovers: [],
    searchKeys: null,
    createdAt: at,
    sentAt: null,
    closedAt: null,
  };
  const inputs = {
    record,
    history,
    findMedicine,
    confirmedKeys: input.confirmedWarnings,
    replaces: input.replaces,
  };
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
  const patient = {id: row.patientId, clinicId: row.clinicId};
  // A request that began later may have been stored first, and summarised the history past this one.
  if (replaced.length > 0 || at < (medicineHistory.summary?.until ?? at)) {
    await rebuildMedicineList(call, patient);
  }
  // The pharmacy must know if something that it still owes has now been prescribed again.
  const owing = medicineHistory.prescriptions.filter(
    each => each.pharmacyId && listOwed(each).length > 0,
  );
  if (owing.some(each => each.items.some(isRepeated))) {
    await recheckPrescriptions(call, patient);
  }
  if (hasNextDose(row)) {
    await nextDosesSet.run(call, row);
  }
  await prescriptionChanged.run(call, row);
  const hasNoUsers = Boolean(row.pharmacyId && record.centre?.hasNoUsers);
  return {...answerSent(call, row), hasNoUsers};
};

import {and, eq} from 'drizzle-orm';

import {
  type AddFromElsewhereInput,
  MAX_FROM_ELSEWHERE,
  type StopMedicineInput,
  type StoredMedicineHistory,
} from '../../../../contract/schemas/chart';
import type {Call, TeamCall} from '../../shared/http/call';
import {accessDenied, foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {dayDone} from '../../shared/time/dayDone';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {findPatient} from '../patients/findPatient';
import {factsChanged} from '../patients/hooks';
import {lockFacts} from '../patients/lockFacts';
import {visits} from '../visits/tables';
import {rebuildMedicineList} from './medicineLists';
import {findCurrentMedicines} from './readChart';
import {medicinesFromElsewhere, medicineStops} from './tables';

/**
 * When it was done, but after this member's earlier changes to that medicine. A device sends in
 * order, and a prescription that waited on it is dated by its arrival.
 */
const timeOfChange = ({actor, doneAt}: TeamCall, history: StoredMedicineHistory, id: string) => {
  const own = [
    ...history.prescriptions.flatMap(({doctorId: memberId, at, items}) =>
      items.map(({medicineId}) => ({memberId, medicineId, at})),
    ),
    ...history.fromElsewhere,
    ...history.stops,
  ].filter(({memberId, medicineId}) => memberId === actor.memberId && medicineId === id);
  return new Date(Math.max(Date.parse(doneAt), ...own.map(({at}) => Date.parse(at) + 1)));
};

const startChange = async (call: TeamCall, requestedId: string, medicineId: string) => {
  const {id: patientId} = await findPatient(call, requestedId);
  await lockFacts(call.scope, patientId);
  const date = dayDone(call);
  const {history, current} = await findCurrentMedicines(call, patientId, date);
  const at = timeOfChange(call, history, medicineId).toISOString();
  return {history, current, entry: {patientId, memberId: call.actor.memberId, date, at}};
};

const finishChange = async <Row extends Record<'id' | 'clinicId' | 'patientId' | 'name', string>>(
  call: TeamCall,
  verb: 'medicineAdded' | 'medicineStopped',
  stored: Row[],
) => {
  const row = foundOrDenied(stored);
  const patient = {id: row.patientId, clinicId: row.clinicId};
  call.audit(`chart.${verb}`, row, row.name);
  await rebuildMedicineList(call, patient);
  await factsChanged.run(call, patient);
  return {...row, memberName: call.actor.displayName};
};

export const addFromElsewhere = async (
  call: TeamCall,
  id: string,
  input: AddFromElsewhereInput,
) => {
  const {current, entry} = await startChange(call, id, input.medicineId);
  const medicine = (await lookUpMedicines(call.scope, [input.medicineId]))(input.medicineId);
  if (!medicine) {
    throw accessDenied();
  }
  if (current.filter(each => !each.prescriptionId).length >= MAX_FROM_ELSEWHERE) {
    throw new Refusal(400, 'too_many', {field: 'medicineId', values: {limit: MAX_FROM_ELSEWHERE}});
  }
  const added = call.scope.insert(medicinesFromElsewhere, {
    ...input,
    ...entry,
    name: medicine.name,
  });
  return finishChange(call, 'medicineAdded', await added.returning());
};

/** Stopping a medicine twice gives the first stop again. */
export const stopMedicine = async (call: Call<'doctor'>, id: string, input: StopMedicineInput) => {
  const {history, current, entry} = await startChange(call, id, input.medicineId);
  if (input.visitId) {
    await call.scope.find(
      visits,
      and(eq(visits.id, input.visitId), eq(visits.patientId, entry.patientId)),
    );
  }
  const isIt = ({medicineId}: {medicineId: string}) => medicineId === input.medicineId;
  const taken = current.find(isIt);
  if (taken) {
    const stop = call.scope.insert(medicineStops, {...input, ...entry, name: taken.name});
    return finishChange(call, 'medicineStopped', await stop.returning());
  }
  const earlier = history.stops.find(isIt);
  if (earlier) {
    return earlier;
  }
  const isKnown = (await lookUpMedicines(call.scope, [input.medicineId]))(input.medicineId);
  throw isKnown ? new Refusal(409, 'medicine_not_taken', {field: 'medicineId'}) : accessDenied();
};

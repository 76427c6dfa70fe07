import {eq} from 'drizzle-orm';

import {PHRASES} from '../../../../contract/rules/directions/wording/phrases';
import {isActiveFollowUp} from '../../../../contract/rules/followUps';
import type {Call} from '../../shared/http/call';
import {findPatient} from '../patients/findPatient';
import {nextDosesCancelled, nextDosesReissued, nextDosesSet} from '../prescriptions/hooks';
import type {PrescriptionRow} from '../prescriptions/tables';
import {announceFollowUp} from './announceFollowUp';
import {notifyPatient} from './notifyPatient';
import {followUps} from './tables';
import {changeFollowUp} from './writeFollowUp';

/** One follow-up for each date. It has no visit, so it is never taken for the visit's own. */
const scheduleNextDoses = async (call: Call<'doctor'>, prescription: PrescriptionRow) => {
  const {id: prescriptionId, patientId, doctorId, items} = prescription;
  const patient = await findPatient(call, patientId);
  const dates = patient.diedOn ? [] : items.flatMap(item => item.nextDoseOn ?? []);
  for (const dueDate of new Set(dates)) {
    const names = items.filter(item => item.nextDoseOn === dueDate).map(({name}) => name);
    const note = PHRASES[patient.language].nextDoseOf(names.join(', '));
    const times = {datedAt: call.at, createdAt: call.at};
    const rows = await call.scope
      .insert(followUps, {patientId, doctorId, prescriptionId, dueDate, note, ...times})
      .returning();
    for (const followUp of rows) {
      announceFollowUp(call, followUp);
      // After a long outage the date may have passed. The desk then finds it under Overdue.
      if (dueDate >= call.today) {
        await notifyPatient(call, 'followUpSet', {followUp, patient, clinic: call.actor.clinic});
      }
    }
  }
};

const cancelNextDoses = async (call: Call<'doctor'>, {id}: PrescriptionRow) => {
  const rows = await call.scope
    .select(followUps, eq(followUps.prescriptionId, id))
    .for('no key update');
  for (const row of rows.filter(isActiveFollowUp)) {
    await changeFollowUp(call, row.id, {status: 'cancelled'});
  }
};

export const nextDoseListeners = [
  nextDosesSet.listen(scheduleNextDoses),
  nextDosesCancelled.listen(cancelNextDoses),
  nextDosesReissued.listen(({scope}, {fromId, toId}) =>
    scope.update(followUps, eq(followUps.prescriptionId, fromId), {prescriptionId: toId}),
  ),
];

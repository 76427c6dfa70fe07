import {and, eq, inArray, sql} from 'drizzle-orm';

import {shiftDate} from '../../../../contract/rules/calendar';
import {lockPatientOf} from '../../shared/access/accessScope';
import type {Sweep} from '../../shared/jobs/job';
import {atClinicTime, clinicDay} from '../../shared/time/clinicTime';
import {runWork} from '../../shared/work/startWork';
import type {Work} from '../../shared/work/work';
import {clinics} from '../clinics/tables';
import {patients} from '../patients/tables';
import {followUps} from './tables';
import {notifyPatient} from './notifyPatient';

const REMINDER_TIME = '09:00';
const BATCH_SIZE = 100;

type Due = {timezone: string; dueDate: string};

const reminderTimeOf = ({timezone, dueDate}: Due) =>
  atClinicTime(timezone, shiftDate(dueDate, -1), REMINDER_TIME);

/** Clearing the flag and queueing the message commit together, so no second server repeats it. */
const remindSome = async (work: Work, due: Due) => {
  const batch = await work.unscopedDb
    .select({
      followUp: followUps,
      patient: patients,
      clinic: {name: clinics.name, timezone: clinics.timezone},
    })
    .from(followUps)
    .innerJoin(clinics, eq(clinics.id, followUps.clinicId))
    .innerJoin(patients, eq(patients.id, followUps.patientId))
    .where(
      and(
        sql`${followUps.isReminderOwed}`,
        eq(followUps.dueDate, due.dueDate),
        eq(clinics.timezone, due.timezone),
        lockPatientOf(followUps),
      ),
    )
    .limit(BATCH_SIZE)
    .for('no key update', {of: followUps, skipLocked: true});
  const ids = batch.map(({followUp}) => followUp.id);
  await work.unscopedDb
    .update(followUps)
    .set({isReminderOwed: false})
    .where(inArray(followUps.id, ids));

  const hasPassed = due.dueDate < clinicDay(due.timezone, work.now).today;
  const remindAt = reminderTimeOf(due).toISOString();
  for (const notice of batch) {
    if (!hasPassed && notice.followUp.datedAt < remindAt) {
      await notifyPatient(work, 'followUpReminder', notice);
    }
  }
  return batch.length;
};

export const sendReminders: Sweep = async services => {
  const now = services.clock();
  const soon = await services.unscopedDb
    .selectDistinct({timezone: clinics.timezone, dueDate: followUps.dueDate})
    .from(followUps)
    .innerJoin(clinics, eq(clinics.id, followUps.clinicId))
    .where(
      sql`${followUps.isReminderOwed} and ${followUps.dueDate} <= ${now.toISOString()}::date + 2`,
    );
  for (const due of soon.filter(each => reminderTimeOf(each) <= now)) {
    let count;
    do {
      count = await runWork(services, work => remindSome(work, due));
    } while (count === BATCH_SIZE);
  }
};

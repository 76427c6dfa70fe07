import {and, desc, eq, isNull, notInArray} from 'drizzle-orm';

import {shiftDate} from '../../contract/rules/calendar';
import {appointments} from '../../server/src/features/appointments/tables';
import {clinics} from '../../server/src/features/clinics/tables';
import {doctorHours, doctorLeave} from '../../server/src/features/hours/tables';
import {patients} from '../../server/src/features/patients/tables';
import {waitEntries} from '../../server/src/features/queue/tables';
import {clinicDay} from '../../server/src/shared/time/clinicTime';
import {type DemoClinic, DEMO_TIMEZONE} from './demoClinic';

const SLOT_MIN = 20;
const DAYS_TO_LEAVE = 9;

const BOOKINGS = [
  [0, '12:00', 'Ear pain'],
  [0, '17:20', ''],
  [0, '19:00', 'Comes after work'],
  [1, '09:40', ''],
  [1, '11:00', 'Bring the old reports'],
  [3, '10:00', ''],
  [DAYS_TO_LEAVE, '11:00', ''],
] as const;

/** The second doctor keeps hours. The first sees walk-ins at any time, as in a clinic that sets none. */
export const seedAppointments = async ({
  target: {db, clock},
  clinicId,
  secondDoctor,
}: DemoClinic) => {
  const at = clock().toISOString();
  const {today} = clinicDay(DEMO_TIMEZONE, clock());
  const ofDoctor = {clinicId, doctorId: secondDoctor.id};
  const dayOff = shiftDate(today, DAYS_TO_LEAVE);
  const weekly = [1, 2, 3, 4, 5, 6, 7].flatMap(weekday => [
    {weekday, from: '09:00', to: '15:00'},
    {weekday, from: '17:00', to: '20:00'},
  ]);
  await db.update(clinics).set({hasHours: true, selfBooking: true}).where(eq(clinics.id, clinicId));
  await db.insert(doctorHours).values({...ofDoctor, weekly, slotMin: SLOT_MIN});
  await db.insert(doctorLeave).values({...ofDoctor, firstDay: dayOff, lastDay: dayOff});

  const queued = db
    .select({id: waitEntries.patientId})
    .from(waitEntries)
    .where(eq(waitEntries.date, today));
  const others = await db
    .select({patientId: patients.id})
    .from(patients)
    .where(
      and(
        eq(patients.clinicId, clinicId),
        isNull(patients.diedOn),
        notInArray(patients.id, queued),
      ),
    )
    .orderBy(desc(patients.code))
    .limit(BOOKINGS.length);
  await db.insert(appointments).values(
    BOOKINGS.flatMap(([days, time, note], index) =>
      others.slice(index, index + 1).map(({patientId}) => ({
        ...ofDoctor,
        patientId,
        date: shiftDate(today, days),
        time,
        lengthMin: SLOT_MIN,
        note,
        datedAt: at,
        createdAt: at,
      })),
    ),
  );
};

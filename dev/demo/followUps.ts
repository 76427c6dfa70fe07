import {eq} from 'drizzle-orm';

import {shiftDate} from '../../contract/rules/calendar';
import {followUps} from '../../server/src/features/followUps/tables';
import {patients} from '../../server/src/features/patients/tables';
import {clinicDay} from '../../server/src/shared/time/clinicTime';
import {type DemoClinic, DEMO_TIMEZONE, LOGINS} from './demoClinic';

const PLANS = [
  [5, 'Bring the thyroid report'],
  [0, 'Blood pressure check'],
  [1, 'Come fasting'],
  [2, ''],
  [2, 'Review the cough'],
  [14, ''],
  [-2, 'Dressing change'],
  [-9, 'Sugar review'],
] as const;

export const seedFollowUps = async ({
  target: {db, clock},
  clinicId,
  doctor,
  secondDoctor,
}: DemoClinic) => {
  const at = clock().toISOString();
  const {today} = clinicDay(DEMO_TIMEZONE, clock());
  const everyone = await db
    .select()
    .from(patients)
    .where(eq(patients.clinicId, clinicId))
    .orderBy(patients.dob);
  const chosen = [...everyone.filter(({name}) => name === LOGINS.patient.displayName), ...everyone];
  await db.insert(followUps).values(
    PLANS.flatMap(([days, note], index) =>
      chosen.slice(index, index + 1).map(({id: patientId}) => ({
        clinicId,
        patientId,
        doctorId: index % 3 === 2 ? secondDoctor.id : doctor.id,
        dueDate: shiftDate(today, days),
        note,
        datedAt: at,
        createdAt: at,
      })),
    ),
  );
};

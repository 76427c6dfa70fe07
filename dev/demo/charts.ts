import {eq} from 'drizzle-orm';

import {dueDateFromWeeks} from '../../contract/rules/chart/pregnancy';
import {conditions} from '../../server/src/features/chart/tables';
import {patients} from '../../server/src/features/patients/tables';
import {visits} from '../../server/src/features/visits/tables';
import {clinicDay} from '../../server/src/shared/time/clinicTime';
import {later} from '../../server/src/shared/time/later';
import {starterItem} from '../starterItem';
import {CHRONIC_AILMENTS, OWN_AILMENTS} from './ailments';
import {type DemoClinic, DEMO_TIMEZONE} from './demoClinic';

/** Standing conditions from past diagnoses, a pregnancy, a nursing mother and a medicine from elsewhere. */
export const seedCharts = async ({target: {db, clock}, clinicId, desk}: DemoClinic) => {
  const everyone = await db.select().from(patients).where(eq(patients.clinicId, clinicId));
  const pathOf = (name: string) => `/patients/${everyone.find(each => each.name === name)?.id}`;
  const lasting = [...CHRONIC_AILMENTS, ...Object.values(OWN_AILMENTS)].map(each => each.diagnosis);
  const firstVisits = await db
    .selectDistinctOn([visits.patientId, visits.diagnosis])
    .from(visits)
    .where(eq(visits.clinicId, clinicId))
    .orderBy(visits.patientId, visits.diagnosis, visits.date);

  await db
    .insert(conditions)
    .values(
      firstVisits
        .filter(({diagnosis}) => lasting.includes(diagnosis))
        .flatMap(({patientId, doctorId: memberId, diagnosis, date, createdAt}) =>
          diagnosis
            .split(', ')
            .map((text, index) => ({
              clinicId,
              patientId,
              memberId,
              text,
              date,
              at: later(new Date(createdAt), index),
            })),
        ),
    );

  const {today} = clinicDay(DEMO_TIMEZONE, clock());
  const {medicineId} = starterItem('Tamsulosin 0.4 mg capsule');
  await desk.patch(pathOf('Kavita Pawar'), {pregnancyDueDate: dueDateFromWeeks(20, today, 3)});
  await desk.patch(pathOf('Sneha Kulkarni'), {isBreastfeeding: true});
  await desk.post(`${pathOf('Ganpat Shinde')}/medicines`, {
    medicineId,
    dose: '1 capsule',
    frequency: 'At night',
  });
};

import {randomUUID} from 'node:crypto';
import {millisecondsInDay} from 'date-fns/constants';
import {eq, sql} from 'drizzle-orm';

import {ageInMonths} from '../../contract/rules/patients/age';
import {createAllergenTest} from '../../contract/rules/safety/matchAllergy';
import {signedDetailsSchema} from '../../contract/schemas/prescriptions';
import {centres} from '../../server/src/features/centres/tables';
import {clinics} from '../../server/src/features/clinics/tables';
import {adviceLines, doctorDoses, medicineGroups} from '../../server/src/features/groups/tables';
import {safetyKnowledge, starterById} from '../../server/src/features/medicines/catalogue';
import {vitals} from '../../server/src/features/observations/tables';
import {type PatientRow, patients} from '../../server/src/features/patients/tables';
import {prescriptions} from '../../server/src/features/prescriptions/tables';
import {visits} from '../../server/src/features/visits/tables';
import {foundOrDenied} from '../../server/src/shared/refusals/Refusal';
import {atClinicTime, clinicDay} from '../../server/src/shared/time/clinicTime';
import {printedStarter} from '../starterItem';
import {
  CHRONIC_AILMENTS,
  ACUTE_AILMENTS,
  ADVICE_LINES,
  GROUP_EXTRAS,
  OWN_AILMENTS,
} from './ailments';
import {type DemoClinic, LOGINS} from './demoClinic';

const LEFT_AT_PHARMACY_DAYS = 3;

/** One adult's past visits, newest first. The same patient always gets the same ones. */
const historyOf = (patient: PatientRow, index: number, years: number) => {
  const isRegular = years >= 45;
  const own = OWN_AILMENTS[patient.name];
  const chronic = own ? [own] : CHRONIC_AILMENTS;
  const count = isRegular || patient.name === LOGINS.patient.displayName ? 5 : index % 3;
  const lastSeenDaysAgo = index % 9 === 4 ? 1 + (index % 2) : 16 + (index % 12);
  return Array.from({length: count}, (_, back) => {
    const ailments = isRegular && back !== 2 ? chronic : ACUTE_AILMENTS;
    const variation = ((index + back * 3) % 5) - 2;
    return ailments
      .slice((index + (isRegular ? 0 : back)) % ailments.length)
      .slice(0, 1)
      .map(ailment => ({
        ailment,
        daysAgo: lastSeenDaysAgo + back * 31,
        measures: {
          weightKg: (patient.sex === 'm' ? 68 : 55) + (index % 14) + (back + variation) / 2,
          systolic: (isRegular ? 130 + back * 4 : 118) + variation * 2,
          diastolic: (isRegular ? 82 + back * 2 : 76) + variation,
          pulse: 76 + variation * 3,
        },
      }));
  }).flat();
};

// Past days cannot be made through the API, so these rows are written directly.
export const seedPrescribing = async ({target: {db, clock}, clinicId, ...demo}: DemoClinic) => {
  const clinic = foundOrDenied(await db.select().from(clinics).where(eq(clinics.id, clinicId)));
  const pharmacy = foundOrDenied(
    await db.select().from(centres).where(eq(centres.id, demo.pharmacy.centreId)),
  );
  const everyone = await db
    .select()
    .from(patients)
    .where(eq(patients.clinicId, clinicId))
    .orderBy(patients.code);
  const dateOf = (daysAgo: number) =>
    clinicDay(clinic.timezone, new Date(clock().getTime() - daysAgo * millisecondsInDay)).today;

  const groups = [...ACUTE_AILMENTS, ...CHRONIC_AILMENTS].map(ailment => ({
    id: randomUUID(),
    clinicId,
    ownerDoctorId: CHRONIC_AILMENTS.includes(ailment) ? demo.doctor.id : null,
    name: ailment.group,
    items: ailment.items,
    diagnosis: ailment.diagnosis,
    ...GROUP_EXTRAS[ailment.group],
  }));
  await db.insert(medicineGroups).values(groups);
  const saved = {clinicId, doctorId: demo.doctor.id, savedAt: clock().toISOString()};
  await db.insert(adviceLines).values(ADVICE_LINES.map(line => ({...saved, line})));

  const past = everyone.flatMap((patient, index) => {
    const years = ageInMonths(patient.dob, dateOf(0)) / 12;
    return (years < 18 ? [] : historyOf(patient, index, years)).map(
      ({ailment, daysAgo, measures}) => {
        const doctor = (index + daysAgo) % 4 === 1 ? demo.secondDoctor : demo.doctor;
        const date = dateOf(daysAgo);
        const at = atClinicTime(
          clinic.timezone,
          date,
          `1${index % 3}:${10 + (index % 50)}`,
        ).toISOString();
        const owners = {clinicId, patientId: patient.id, doctorId: doctor.id};
        const {notes, diagnosis} = ailment;
        const visit = {
          ...owners,
          id: randomUUID(),
          date,
          notes,
          diagnosis,
          advice: GROUP_EXTRAS[ailment.group]?.advice,
          status: 'done',
          createdAt: at,
          finishedAt: at,
        } as const;
        const allergyTo = createAllergenTest(patient.allergies, safetyKnowledge);
        const safeItems = ailment.items.filter(({medicineId}) => {
          const medicine = starterById.get(medicineId);
          return medicine && !allergyTo(medicine);
        });
        const isWaiting = daysAgo < LEFT_AT_PHARMACY_DAYS;
        const prescriber = {...doctor, name: doctor.displayName};
        const prescription: typeof prescriptions.$inferInsert = {
          ...owners,
          visitId: visit.id,
          pharmacyId: pharmacy.id,
          items: safeItems.map(printedStarter),
          groupIds: groups.filter(group => group.name === ailment.group).map(group => group.id),
          status: isWaiting ? 'sent' : 'dispensed',
          signed: signedDetailsSchema.parse({
            date,
            patient,
            prescriber,
            clinic,
            pharmacyName: pharmacy.name,
          }),
          createdAt: at,
          sentAt: at,
          closedAt: isWaiting ? null : at,
        };
        return {visit, prescription, reading: {...owners, ...measures, date, takenAt: at}};
      },
    );
  });
  if (past.length === 0) {
    return;
  }

  const written = past.map(({prescription}) => prescription).filter(({items}) => items.length > 0);
  await db.insert(visits).values(past.map(({visit}) => visit));
  await db.insert(vitals).values(past.map(({reading}) => reading));
  await db.insert(prescriptions).values(written);
  await db
    .insert(doctorDoses)
    .values(
      written.flatMap(({doctorId, items}) =>
        items.map(({medicineId}) => ({clinicId, doctorId, medicineId, hasSentStarter: true})),
      ),
    )
    .onConflictDoNothing();
  await db
    .update(patients)
    .set({
      lastVisitDate: sql`(select max(date) from ${visits} where patient_id = patients.id and status = 'done')`,
    })
    .where(eq(patients.clinicId, clinicId));
};

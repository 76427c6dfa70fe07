import {randomUUID} from 'node:crypto';
import {millisecondsInMinute} from 'date-fns/constants';
import {and, eq, lt, sql} from 'drizzle-orm';

import {shiftDate} from '../../contract/rules/calendar';
import {periodOf, shiftPeriod} from '../../contract/rules/periods';
import {followUps} from '../../server/src/features/followUps/tables';
import {orders} from '../../server/src/features/orders/tables';
import {insertPatients} from '../../server/src/features/patients/insertPatients';
import {patients} from '../../server/src/features/patients/tables';
import {takeNumbers} from '../../server/src/features/patients/takeNumbers';
import {waitEntries} from '../../server/src/features/queue/tables';
import {reports} from '../../server/src/features/reports/tables';
import {visits} from '../../server/src/features/visits/tables';
import {clinicScope} from '../../server/src/shared/access/accessScope';
import {fileChunks} from '../../server/src/shared/files/tables';
import {atClinicTime, clinicDay} from '../../server/src/shared/time/clinicTime';
import {later} from '../../server/src/shared/time/later';
import {drawReportPdf} from '../drawReportPdf';
import {ACUTE_AILMENTS} from './ailments';
import {type DemoClinic, DEMO_TIMEZONE} from './demoClinic';
import {insertMany} from './insertMany';
import {listBackgroundPatients} from './backgroundPatients';

const ARRIVALS_BY_WEEKDAY = [0, 19, 14, 13, 14, 15, 21];
const SHIFT_MIN = 190;
const TEST = {
  title: 'Haemoglobin',
  summary: 'Within the normal range.',
  rows: [['Haemoglobin', '13.6 g/dL', '12.0 - 16.0']],
};

/** Between 0 and 1, and the same on every run. */
const pseudoRandom = (seed: number) => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

/** One doctor's shift, in which each patient waits for the one before. */
const simulateShift = (date: string, opensAt: string, share: number) => {
  let seed = (Date.parse(date) / 1e5) * share;
  const between = (least: number, most: number) => least + pseudoRandom(seed++) * (most - least);
  const opening = atClinicTime(DEMO_TIMEZONE, date, opensAt);
  const at = (minute: number) => later(opening, minute * millisecondsInMinute);
  const count = Math.round(
    (ARRIVALS_BY_WEEKDAY[new Date(date).getUTCDay()] ?? 0) * share * between(0.8, 1.25),
  );
  let freeAt = between(10, 25);
  return Array.from({length: count}, () => between(0, 1) ** 1.5 * SHIFT_MIN * share)
    .sort((a, b) => a - b)
    .map((arrival, index) => {
      const isSeen = between(0, 1) > 0.06;
      const call = Math.max(arrival + 2, freeAt);
      freeAt = call + (isSeen ? between(5, 15) : 1);
      return {
        date,
        token: index + 1,
        isSeen,
        arrivedAt: at(arrival),
        calledAt: at(call),
        closedAt: at(freeAt),
        resultedAt: at(freeAt + between(90, 300)),
      };
    });
};

/** Every day since the first of last month, so that the summary has something to show. */
export const seedPastDays = async ({
  target: {db, clock},
  clinicId,
  doctor,
  secondDoctor,
  lab,
}: DemoClinic) => {
  const {today} = clinicDay(DEMO_TIMEZONE, clock());
  const {from} = periodOf('month', shiftPeriod('month', today, -1));
  const people = listBackgroundPatients(today);
  const turns = [];
  for (let date = from; date < today; date = shiftDate(date, 1)) {
    turns.push(
      ...simulateShift(date, '09:30', 1).map(turn => ({...turn, doctorId: doctor.id})),
      ...simulateShift(date, '16:30', 0.6).map(turn => ({...turn, doctorId: secondDoctor.id})),
    );
  }
  const tokens = turns.map(({doctorId, ...turn}, index) => {
    const {id: patientId = '', name = ''} = people[(index * 137) % people.length] ?? {};
    return {
      ...turn,
      name,
      owners: {clinicId, doctorId, patientId},
      visitId: randomUUID(),
      chance: pseudoRandom(index + 1),
    };
  });
  const seen = tokens.filter(token => token.isSeen);
  const tested = seen
    .filter(({chance}) => chance < 0.12)
    .map(visit => ({
      ...visit,
      orderId: randomUUID(),
      fileId: randomUUID(),
      pdf: drawReportPdf({...TEST, centre: 'Deccan Pathology Lab', patient: visit.name}),
    }));
  const lastVisits = new Map(seen.map(({owners, date}) => [owners.patientId, date]));

  const [first] = await insertPatients(
    {unscopedDb: db, at: `${from}T03:30:00Z`},
    clinicId,
    people.map(person => ({...person, lastVisitDate: lastVisits.get(person.id)})),
  );
  // The demo's featured patients stay at the top of the recent list.
  const firstFeaturedRevision = first?.revision ?? 0;
  const next = await takeNumbers(clinicScope({unscopedDb: db}, clinicId), {
    revisions: firstFeaturedRevision,
  });
  await db
    .update(patients)
    .set({revision: sql`revision + ${next.revision}`})
    .where(and(eq(patients.clinicId, clinicId), lt(patients.revision, firstFeaturedRevision)));
  // Today's results were submitted in the same second as their orders.
  await db
    .update(orders)
    .set({createdAt: sql`created_at - length(test_type) * interval '11 minutes'`})
    .where(and(eq(orders.clinicId, clinicId), eq(orders.status, 'resulted')));

  await insertMany(
    db,
    visits,
    seen.map(({owners, visitId, date, calledAt, closedAt}, index) => {
      const {notes, diagnosis} = ACUTE_AILMENTS[index % ACUTE_AILMENTS.length] ?? {};
      return {
        ...owners,
        id: visitId,
        date,
        notes,
        diagnosis,
        status: 'done',
        createdAt: calledAt,
        finishedAt: closedAt,
      } as const;
    }),
  );
  await insertMany(
    db,
    waitEntries,
    tokens.map(({owners, isSeen, visitId, date, token, arrivedAt, calledAt, closedAt}) => ({
      ...owners,
      date,
      token,
      orderKey: token,
      joinedAt: arrivedAt,
      arrivedAt,
      closedAt,
      ...(isSeen
        ? {status: 'done' as const, visitId, calledAt}
        : {status: 'no_show' as const, visitId: null, calledAt: null}),
    })),
  );
  await insertMany(
    db,
    followUps,
    seen
      .filter(({chance, date}) => chance > 0.84 && shiftDate(date, 7) <= today)
      .map(
        ({owners, visitId, date, closedAt, chance}) =>
          ({
            ...owners,
            visitId,
            dueDate: shiftDate(date, 7),
            status: chance > 0.98 ? 'scheduled' : 'completed',
            isReminderOwed: false,
            datedAt: closedAt,
            createdAt: closedAt,
          }) as const,
      ),
  );
  const {centreId} = lab;
  await insertMany(
    db,
    orders,
    tested.map(({owners, orderId, visitId, closedAt, resultedAt}) => ({
      ...owners,
      id: orderId,
      visitId,
      centreId,
      testType: TEST.title,
      status: 'resulted' as const,
      createdAt: closedAt,
      closedAt: resultedAt,
    })),
  );
  await db
    .insert(fileChunks)
    .values(tested.map(({fileId, pdf}) => ({fileId, start: 0, content: pdf})));
  await insertMany(
    db,
    reports,
    tested.map(({owners, orderId, fileId, pdf, resultedAt}) => ({
      ...owners,
      orderId,
      centreId,
      title: TEST.title,
      summary: TEST.summary,
      seenByDoctor: true,
      fileId,
      fileName: `${TEST.title}.pdf`,
      fileType: 'application/pdf' as const,
      fileSize: pdf.length,
      resultedAt,
    })),
  );
};

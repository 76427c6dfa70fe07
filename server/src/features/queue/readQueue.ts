import {and, eq, getTableColumns, gte, sql} from 'drizzle-orm';

import {withPlaces} from '../../../../contract/rules/queue/places';
import type {QueueQuery, WaitEntry} from '../../../../contract/schemas/queue';
import {ownedInClinic, preparedInReach} from '../../shared/access/reach';
import {given} from '../../shared/database/prepared';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {members} from '../accounts/tables';
import {patients} from '../patients/tables';
import {IS_ACTIVE, type QueueCall, queueDates} from './entries';
import {waitEntries} from './tables';

const {closedAt, wasToldTwoAhead, wasToldTurn, ...entryColumns} = getTableColumns(waitEntries);

// A patient's place depends on everyone's entries, but only their own comes with a patient.
const selectEntries = preparedInReach((db, inReach) => {
  const {name, code, dob, dobIsEstimate, sex} = patients;
  const patient = db
    .select({name, code, dob, dobIsEstimate, sex})
    .from(patients)
    .where(and(eq(patients.id, waitEntries.patientId), inReach(waitEntries)))
    // The limit keeps this a look-up for each entry, never a join over the clinic's patients.
    .limit(1)
    .as('patient');
  return db
    .select({
      ...entryColumns,
      patient: {
        name: patient.name,
        code: patient.code,
        dob: patient.dob,
        dobIsEstimate: patient.dobIsEstimate,
        sex: patient.sex,
      },
    })
    .from(waitEntries)
    .leftJoinLateral(patient, sql`true`)
    .where(
      and(
        inReach(ownedInClinic(waitEntries.clinicId)),
        gte(waitEntries.date, given('openFrom')),
        sql`(${waitEntries.doctorId} = (select ${given('doctorId')}::uuid)) is not false`,
        sql`(${IS_ACTIVE} or (select ${given('withClosed')}::boolean))`,
      ),
    )
    .orderBy(
      waitEntries.doctorId,
      sql`${waitEntries.status} <> 'in_consultation'`,
      waitEntries.orderKey,
    );
});

const selectDoctor = preparedInReach((db, inReach) =>
  db
    .select({id: members.id})
    .from(members)
    .where(
      and(
        eq(members.id, given('doctorId')),
        eq(members.role, 'doctor'),
        inReach(ownedInClinic(members.clinicId)),
      ),
    ),
);

/** Entries past their 04:00 close are left out, whether or not anything has closed them yet. */
export const readQueue = async (call: QueueCall, {doctorId, include}: QueueQuery) => {
  const {timezone, avgConsultMin} = call.actor.clinic;
  const rows = await selectEntries(call, {
    openFrom: queueDates(timezone, call.now).openFrom,
    doctorId: doctorId ?? null,
    withClosed: include === 'closed',
  });
  if (doctorId && rows.length === 0) {
    foundOrDenied(await selectDoctor(call, {doctorId}));
  }
  return withPlaces(rows, {avgConsultMin, now: call.now}).filter(
    (entry): entry is WaitEntry => entry.patient !== null,
  );
};

import {and, eq, getTableColumns, sql} from 'drizzle-orm';

import {type Place, withPlaces} from '../../../../contract/rules/queue/places';
import type {QueueQuery, WaitEntry} from '../../../../contract/schemas/queue';
import {ownedInClinic, preparedInReach} from '../../shared/access/reach';
import {given, nested, rowsOf, selection, unseen} from '../../shared/database/prepared';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {members} from '../accounts/tables';
import {patients} from '../patients/tables';
import {IS_ACTIVE, type QueueCall, queueDates} from './entries';
import {waitEntries} from './tables';

const {closedAt, wasToldTwoAhead, wasToldTurn, ...entryColumns} = getTableColumns(waitEntries);

const {name, code, dob, dobIsEstimate, sex} = patients;

type Row = Omit<WaitEntry, keyof Place | 'patient'> & {patient: WaitEntry['patient'] | null};

// A patient's place depends on everyone's entries, but only their own comes with a patient.
// PostgreSQL takes a range with two ends to be short, and so reads it from the index.
const selectEntries = preparedInReach((db, inReach) => {
  const patient = sql`(
    select ${nested({name, code, dob, dobIsEstimate, sex})} from ${patients}
    where ${patients.id} = ${waitEntries.patientId} and ${inReach(waitEntries)})`;
  return rowsOf<Row>(
    db,
    sql`
      select ${selection({...entryColumns, patient})} from ${waitEntries}
      where ${inReach(ownedInClinic(waitEntries.clinicId))}
        and date between ${unseen('openFrom', 'date')} and 'infinity'
        and (doctor_id = ${unseen('doctorId', 'uuid')}) is not false
        and (${IS_ACTIVE} or ${unseen('withClosed', 'boolean')})
      order by doctor_id, status <> 'in_consultation', order_key`,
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

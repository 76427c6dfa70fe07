import {randomUUID} from 'node:crypto';
import {and, eq, sql} from 'drizzle-orm';

import {CRITICAL_DAYS} from '../../../../contract/rules/chart/labSeries';
import {positionBehind} from '../../../../contract/rules/queue/positions';
import type {WaitEntry} from '../../../../contract/schemas/queue';
import {clinicWide} from '../../shared/access/access';
import {preparedSql} from '../../shared/access/prepared';
import {toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import type {ClinicCall} from '../../shared/http/call';
import {labValues} from '../observations/tables';
import {patientRecord} from '../patients/record';
import {patients} from '../patients/tables';
import {announceEntry} from './announceEntry';
import {awayUntilOf, nextAvailable, readSittingStarts} from './availability';
import {IS_ACTIVE, NEAR_FRONT_AHEAD, queueDates} from './entries';
import {entryStatusChanged} from './hooks';
import {queueLocks} from './lockQueues';
import {tokenCounters, waitEntries} from './tables';
import {textTokenLink} from './textTokenLink';

export type NewEntry = Pick<
  WaitEntry,
  'id' | 'patientId' | 'doctorId' | 'joinedAt' | 'arrivedAt' | 'complaint'
>;

type Outcome = Pick<WaitEntry, 'patient' | 'token' | 'peopleAhead' | 'calledAt'> & {
  orderKey: number | null;
  hasLabValues: boolean;
  awayUntil: string | null;
};

type Values = NewEntry & Record<'linkKey' | 'today' | 'openFrom' | 'at', string>;

// The order key counts days first, so those still waiting after midnight stay ahead. The queue is
// read before it is locked, to keep the lock short. Tokens taken in between are ahead too.
// A key share lock on the patient would not wait for a death that is being recorded.
const insertEntry = preparedSql<Outcome, Values>(
  (
    scope,
    {id, patientId, doctorId, linkKey, joinedAt, arrivedAt, complaint, today, openFrom, at},
  ) => sql`
    with seen as materialized (
      select count(*) filter (where status = 'waiting' and date >= ${openFrom})::int as waiting,
        max(called_at) filter (where status = 'in_consultation' and date >= ${openFrom}) as called_at,
        (select coalesce(max(token), 0) + 1 from ${waitEntries}
          where doctor_id = ${doctorId} and date = ${today}) as next_token
      from ${waitEntries}
      where ${scope.covers(clinicWide(waitEntries.clinicId))} and doctor_id = ${doctorId} and ${IS_ACTIVE}),
    doctor as materialized (
      ${queueLocks(scope, sql`id = ${doctorId} and is_active and exists (select from seen)`)}),
    patient as (
      select name, code, dob, dob_is_estimate as "dobIsEstimate", sex from ${patients}, doctor
      where patients.id = ${patientId} and ${scope.covers(patientRecord)}
        and merged_into_id is null and died_on is null
      for share of patients),
    counter as (
      insert into ${tokenCounters} (doctor_id, date, last_token)
      select id, ${today}, next_token from doctor, patient, seen
      on conflict (doctor_id, date)
        do update set last_token = greatest(${tokenCounters.lastToken} + 1, excluded.last_token)
      returning doctor_id, date, last_token),
    added as (
      insert into ${waitEntries}
        (id, clinic_id, doctor_id, patient_id, date, token, order_key, link_key, joined_at, arrived_at,
          complaint, was_told_two_ahead)
      select ${id}, ${scope.access.clinicId}, doctor_id, ${patientId}, date, last_token,
        (date - date '2000-01-01') * 1e6 + last_token, ${linkKey}, ${joinedAt}, ${arrivedAt},
        ${complaint}, waiting + last_token - next_token <= ${NEAR_FRONT_AHEAD}
      from counter, seen
      on conflict do nothing
      returning order_key)
    select to_json(patient) as patient, last_token as token, (select order_key from added) as "orderKey",
      waiting + last_token - next_token as "peopleAhead", called_at as "calledAt",
      exists (select from ${labValues} where patient_id = ${patientId}
        and taken_on >= ${openFrom}::date - ${CRITICAL_DAYS}::int) as "hasLabValues",
      ${awayUntilOf(scope, doctorId, at)} as "awayUntil"
    from patient, counter, seen`,
);

/** Locks the queue, checks patient and doctor, takes a token and adds the entry, in one statement. */
export const appendEntry = async (call: ClinicCall, newEntry: NewEntry) => {
  const {clinicId, clinic} = call.actor;
  const {today, openFrom} = queueDates(clinic.timezone, call.now);
  const fields = {
    ...newEntry,
    complaint: newEntry.complaint || null,
    clinicId,
    linkKey: randomUUID(),
  };
  const [outcome] = await insertEntry(call.scope, {...fields, today, openFrom, at: call.at});
  if (!outcome) {
    return null;
  }
  const {patient, token, orderKey, peopleAhead, calledAt} = outcome;
  if (orderKey === null) {
    // The counter is still locked, so the unused token can be put back.
    await call.unscopedDb
      .update(tokenCounters)
      .set({lastToken: token - 1})
      .where(and(eq(tokenCounters.doctorId, fields.doctorId), eq(tokenCounters.date, today)));
    return null;
  }
  const sittingStart = (await readSittingStarts(call))?.get(fields.doctorId);
  const availableAt = nextAvailable(outcome.awayUntil, sittingStart);
  const entry: WaitEntry = {
    ...fields,
    ...positionBehind(peopleAhead, calledAt, {
      avgConsultMin: clinic.avgConsultMin,
      now: call.now,
      availableAt,
    }),
    availableAt,
    patient,
    token,
    orderKey,
    date: today,
    status: 'waiting',
    visitId: null,
    bookedFor: null,
    calledAt: null,
  };
  announceEntry(call, entry, 'checkedIn');
  // A recent value may be critical, and would mark the new row.
  if (outcome.hasLabValues) {
    call.emit('danger.changed', ofPatient({id: entry.patientId}), toTeam(clinicId));
  }
  await entryStatusChanged.run(call, {entries: [entry]});
  if (clinic.tokenSms) {
    await textTokenLink(call, entry);
  }
  return entry;
};

import {getTableColumns, sql} from 'drizzle-orm';

import {type QueuePosition, withPositions} from '../../../../contract/rules/queue/positions';
import type {QueueQuery, WaitEntry} from '../../../../contract/schemas/queue';
import {clinicWide} from '../../shared/access/access';
import {clinicScope} from '../../shared/access/accessScope';
import {preparedSql} from '../../shared/access/prepared';
import {isOnOrAfter, nested, opaque, selection} from '../../shared/database/fragments';
import type {ClinicCall} from '../../shared/http/call';
import {requireDoctor} from '../accounts/members/requireDoctor';
import {patients} from '../patients/tables';
import {awayUntilOf, nextAvailable, readSittingStarts} from './availability';
import {IS_ACTIVE, queueDates} from './entries';
import {waitEntries} from './tables';

const {closedAt, wasToldTwoAhead, replacedById, ...entryColumns} = getTableColumns(waitEntries);

const {name, code, dob, dobIsEstimate, sex} = patients;

type Row = Omit<WaitEntry, keyof QueuePosition | 'patient'> & {
  patient: WaitEntry['patient'] | null;
};

type Values = {at: string; openFrom: string; doctorId: string | null; withClosed: boolean};

// A patient's position depends on everyone's entries, but only their own comes with a patient.
const selectEntries = preparedSql<Row, Values>((scope, {at, openFrom, doctorId, withClosed}) => {
  const patient = sql`(
    select ${nested({name, code, dob, dobIsEstimate, sex})} from ${patients}
    where ${patients.id} = ${waitEntries.patientId} and ${scope.covers(waitEntries)})`;
  const availableAt = awayUntilOf(scope, waitEntries.doctorId, at);
  return sql`
    select ${selection({...entryColumns, patient, availableAt})} from ${waitEntries}
    where ${scope.covers(clinicWide(waitEntries.clinicId))}
      and ${isOnOrAfter(waitEntries.date, openFrom)}
      and (doctor_id = ${opaque(doctorId, 'uuid')}) is not false
      and (${IS_ACTIVE} or ${opaque(withClosed, 'boolean')})
    order by doctor_id, status <> 'in_consultation', order_key`;
});

/** The desk's words are for the team, so a patient does not get even their own. */
export const asSeenBy = <Entry extends Pick<WaitEntry, 'complaint'>>(
  {actor}: ClinicCall,
  entry: Entry,
) => (actor.role === 'patient' ? {...entry, complaint: null} : entry);

/** Entries past their 04:00 close are left out, whether or not anything has closed them yet. */
export const readQueue = async (call: ClinicCall, {doctorId, include}: QueueQuery) => {
  const {timezone, avgConsultMin} = call.actor.clinic;
  const rows = await selectEntries(call.scope, {
    at: call.at,
    openFrom: queueDates(timezone, call.now).openFrom,
    doctorId: doctorId ?? null,
    withClosed: include === 'closed',
  });
  if (doctorId && rows.length === 0) {
    await requireDoctor(clinicScope(call, call.actor.clinicId), doctorId);
  }
  const sittingStarts = rows.length > 0 && (await readSittingStarts(call));
  if (sittingStarts) {
    for (const row of rows) {
      row.availableAt = nextAvailable(row.availableAt ?? null, sittingStarts.get(row.doctorId));
    }
  }
  return withPositions(rows, {avgConsultMin, now: call.now})
    .filter((entry): entry is WaitEntry => entry.patient !== null)
    .map(entry => asSeenBy(call, entry));
};

/** For an entry whose place may have changed since it was added. */
export const rereadEntry = async (call: ClinicCall, entry: WaitEntry) =>
  (await readQueue(call, {doctorId: entry.doctorId})).find(({id}) => id === entry.id) ?? entry;

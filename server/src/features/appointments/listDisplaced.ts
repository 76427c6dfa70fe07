import {and, eq, gte} from 'drizzle-orm';

import {PAGE_LIMIT} from '../../../../contract/pageLimits';
import {firstWorkingDay} from '../../../../contract/rules/hours/sittings';
import {whyDisplaced} from '../../../../contract/rules/hours/slots';
import type {DisplacedQuery} from '../../../../contract/schemas/appointments';
import type {Clinic} from '../../../../contract/schemas/clinics';
import {type AccessScope, clinicScope} from '../../shared/access/accessScope';
import {toTeam} from '../../shared/events/audiences';
import type {TeamCall} from '../../shared/http/call';
import type {Work} from '../../shared/work/work';
import {requireDoctor} from '../accounts/members/requireDoctor';
import {readClinic} from '../accounts/readClinic';
import {members} from '../accounts/tables';
import {listUpcomingFollowUps} from '../followUps/readFollowUps';
import {selectAppointments} from './readAppointments';
import {readDiary} from './readDiary';
import {appointments} from './tables';

/** Derived from the hours as they are now, so nothing can be missed and taking leave back empties it. */
const findDisplaced = async (
  scope: AccessScope,
  {today, doctors}: Pick<Clinic, 'today' | 'doctors'>,
) => {
  const doctorOf = (id: string) => doctors.find(doctor => doctor.id === id);
  const everyDoctor = await scope.select(members, eq(members.role, 'doctor'), {id: members.id});
  const mayBeAbsent = everyDoctor
    .map(({id}) => id)
    .filter(id => !doctorOf(id) || doctorOf(id)?.hours);
  const isComing = and(eq(appointments.status, 'booked'), gte(appointments.date, today));
  const booked = await selectAppointments(scope, isComing);
  const due = await listUpcomingFollowUps(scope, today, mayBeAbsent);
  return [
    ...booked.map(appointment => ({...appointment, appointment})),
    ...due
      .filter(({time}) => !time)
      .map(followUp => ({...followUp, date: followUp.dueDate, followUp})),
  ]
    .flatMap(row => {
      const reason = whyDisplaced(doctorOf(row.doctorId), row);
      return reason ? ({...row, reason} as const) : [];
    })
    .sort((a, b) => a.date.localeCompare(b.date));
};

export const listDisplaced = async (call: TeamCall, wanted: DisplacedQuery) => {
  if (wanted.doctorId) {
    await requireDoctor(call.scope, wanted.doctorId);
  }
  const diary = await readDiary(call);
  const rows = await findDisplaced(call.scope, {...diary, today: call.today});
  const from = wanted.date && (wanted.date > call.today ? wanted.date : call.today);

  const propose = (row: (typeof rows)[number]) => {
    const place = {doctorId: wanted.doctorId ?? row.doctorId, date: from || row.date};
    const doctor = diary.doctorOf(place);
    if (!doctor || !row.time) {
      const date = doctor && firstWorkingDay(doctor.hours, place.date);
      return date ? {...place, date, time: null} : null;
    }
    const [slot] = diary.nearestTo({...place, time: row.time}, 1);
    if (!slot) {
      return null;
    }
    diary.setAside({...place, ...slot});
    return {...place, ...slot};
  };

  const items = rows.slice(0, PAGE_LIMIT).map(row => ({...row, proposal: propose(row)}));
  return {items, total: rows.length, nextCursor: null};
};

/** Call it after a doctor's leave, new hours or leaving. */
export const tellTeamOfDisplaced = async (work: Work, clinicId: string, doctorId: string) => {
  const rows = await findDisplaced(clinicScope(work, clinicId), await readClinic(work, clinicId));
  if (rows.some(row => row.doctorId === doctorId)) {
    work.notify('visitsDisplaced', {id: doctorId, clinicId, patientId: null}, [toTeam(clinicId)]);
  }
};

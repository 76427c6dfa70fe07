import {leaveOn} from '../../../../contract/rules/hours/sittings';
import {NEXT_TOKENS_SHOWN} from '../../../../contract/rules/queue/positions';
import {oldestOpenDate} from '../../../../contract/rules/queue/queueDay';
import {clinicScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import type {Work} from '../../shared/work/work';
import {readClinic} from '../accounts/readClinic';
import {findSittingStarts, nextAvailable} from '../queue/availability';
import {IS_ACTIVE} from '../queue/entries';
import {waitEntries} from '../queue/tables';
import {nextClockChange} from './nextClockChange';

const {id, doctorId, date, token, status, calledAt, orderKey} = waitEntries;

const selectActive = prepared(scope =>
  scope
    .select(waitEntries, IS_ACTIVE, {id, doctorId, date, token, status, calledAt})
    .orderBy(orderKey),
);

/** Each doctor's tokens and counts. `waitingIds` is for the server's own use; no reply names it. */
export const readWaitingRoom = async (work: Work, clinicId: string) => {
  const [clinic, active] = await Promise.all([
    readClinic(work, clinicId),
    selectActive(clinicScope(work, clinicId), {}),
  ]);
  const oldest = oldestOpenDate(work.now, clinic.utcOffsetMin);
  const sittingStarts = await findSittingStarts(
    work,
    clinic,
    clinic.doctors.map(doctor => [doctor.id, doctor.hours] as const),
  );
  const doctors = clinic.doctors.map(doctor => {
    const entries = active.filter(entry => entry.doctorId === doctor.id && entry.date >= oldest);
    const current = entries.find(entry => entry.status === 'in_consultation');
    const waiting = entries.filter(entry => entry !== current);
    const isAtWork = Boolean(current) || waiting.some(entry => entry.date < clinic.today);
    return {
      ...doctor,
      isOnLeave: !isAtWork && Boolean(leaveOn(doctor.hours, clinic.today)),
      availableAt: nextAvailable(doctor.awayUntil, sittingStarts.get(doctor.id)),
      nowServing: current?.token ?? null,
      calledAt: current?.calledAt ?? null,
      nextTokens: waiting.slice(0, NEXT_TOKENS_SHOWN).map(entry => entry.token),
      waitingCount: waiting.length,
      waitingIds: waiting.map(entry => entry.id),
    };
  });
  return {
    ...clinic,
    clinicName: clinic.name,
    clockChange: nextClockChange(clinic.timezone, work.now),
    doctors,
  };
};

export type RoomWithQueues = Awaited<ReturnType<typeof readWaitingRoom>>;

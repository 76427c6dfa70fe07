import {sql} from 'drizzle-orm';

import {expectedWindow, NO_WINDOW} from '../../../../contract/rules/queue/expectedWindow';
import {NO_POSITION, positionBehind} from '../../../../contract/rules/queue/positions';
import type {Token} from '../../../../contract/schemas/waitingRoom';
import type {Work} from '../../shared/work/work';
import {members} from '../accounts/tables';
import {readBookedTimes} from '../hours/readBookedTimes';
import type {EntryRow} from '../queue/entries';
import {waitEntries} from '../queue/tables';
import {readPace} from './readPace';
import type {RoomWithQueues} from './readWaitingRoom';

const {id, clinicId, doctorId, patientId, date, token, status, arrivedAt, bookedFor, replacedById} =
  waitEntries;

const COLUMNS = {
  id,
  clinicId,
  doctorId,
  patientId,
  date,
  token,
  status,
  arrivedAt,
  bookedFor,
  replacedById,
};

export const TOKEN_FIELDS = {
  ...COLUMNS,
  doctorName: sql<string>`(
    select display_name from ${members} doctor where doctor.id = wait_entries.doctor_id)`,
};

type TokenRow = Pick<EntryRow, keyof typeof COLUMNS> & {doctorName: string};

const NO_QUEUE = {
  awayUntil: null,
  availableAt: null,
  isOnLeave: false,
  nowServing: null,
  calledAt: null,
  nextTokens: [],
  waitingCount: 0,
};

/** An entry as its patient sees it. `former` is the entry that it took the place of. */
export const presentToken = async (
  work: Work,
  room: RoomWithQueues,
  entry: TokenRow,
  former?: TokenRow,
): Promise<Token> => {
  const doctor = room.doctors.find(each => each.id === entry.doctorId);
  const shown = {
    doctor: doctor ?? {...NO_QUEUE, id: entry.doctorId, displayName: entry.doctorName},
    hasDoctorLeft: !doctor,
    token: entry.token,
    formerToken: former?.token ?? null,
    status: entry.status,
    bookedFor: entry.bookedFor,
  };
  const peopleAhead = doctor?.waitingIds.indexOf(entry.id) ?? -1;
  if (!doctor || doctor.isOnLeave || peopleAhead < 0) {
    return {...shown, ...NO_POSITION, ...NO_WINDOW};
  }
  const [pace, bookings] = await Promise.all([
    readPace(work, room, doctor.id),
    readBookedTimes(work, room),
  ]);
  const {calledAt, availableAt} = doctor;
  const timing = {avgConsultMin: room.avgConsultMin, now: work.now, availableAt};
  return {
    ...shown,
    ...positionBehind(peopleAhead, calledAt, timing),
    ...expectedWindow({
      ...timing,
      peopleAhead,
      calledAt,
      pace,
      bookedFor: entry.bookedFor,
      bookedTimes: bookings.filter(each => each.doctorId === doctor.id).map(each => each.bookedFor),
    }),
  };
};

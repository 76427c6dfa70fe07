import {eq} from 'drizzle-orm';

import {shiftDate} from '../../../../contract/rules/calendar';
import {NO_POSITION, positionBehind} from '../../../../contract/rules/queue/positions';
import {QUEUE_CLOSING_HOUR} from '../../../../contract/rules/queue/queueDay';
import {idInput} from '../../../../contract/schemas/common';
import {type Params, preparedUnscoped} from '../../shared/database/statements';
import {Refusal} from '../../shared/refusals/Refusal';
import {atClinicTime} from '../../shared/time/clinicTime';
import type {Work} from '../../shared/work/work';
import {clinics} from '../clinics/tables';
import {queueDates} from '../queue/entries';
import {waitEntries} from '../queue/tables';
import {readWaitingRoom} from './readWaitingRoom';

const CLOSING_TIME = `${String(QUEUE_CLOSING_HOUR).padStart(2, '0')}:00`;

const selectByKey = preparedUnscoped((db, {key}: Params<{key: string}>) =>
  db
    .select({
      id: waitEntries.id,
      clinicId: waitEntries.clinicId,
      doctorId: waitEntries.doctorId,
      date: waitEntries.date,
      token: waitEntries.token,
      status: waitEntries.status,
      timezone: clinics.timezone,
    })
    .from(waitEntries)
    .innerJoin(clinics, eq(clinics.id, waitEntries.clinicId))
    .where(eq(waitEntries.linkKey, key)),
);

export const linkEnded = () => new Refusal(403, 'link_ended');

/** The entry behind a link, until its day's queue closes. */
const findEntry = async ({unscopedDb, now}: Work, key: string) => {
  const [entry] = idInput.safeParse(key).success ? await selectByKey(unscopedDb, {key}) : [];
  if (!entry || entry.date < queueDates(entry.timezone, now).openFrom) {
    throw linkEnded();
  }
  return entry;
};

export const findTokenLink = async (work: Work, key: string) => {
  const entry = await findEntry(work, key);
  return {...entry, endsAt: atClinicTime(entry.timezone, shiftDate(entry.date, 1), CLOSING_TIME)};
};

export const readTokenPage = async (work: Work, key: string) => {
  const {id, clinicId, doctorId, token, status} = await findEntry(work, key);
  const waitingRoom = await readWaitingRoom(work, clinicId);
  const doctor = waitingRoom.doctors.find(each => each.id === doctorId);
  if (!doctor) {
    throw linkEnded();
  }
  const peopleAhead = doctor.waitingIds.indexOf(id);
  const pace = {avgConsultMin: waitingRoom.avgConsultMin, now: work.now};
  return {
    ...waitingRoom,
    doctor,
    token,
    status,
    ...(peopleAhead < 0 ? NO_POSITION : positionBehind(peopleAhead, doctor.calledAt, pace)),
  };
};

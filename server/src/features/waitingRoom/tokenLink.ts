import {and, eq} from 'drizzle-orm';

import {shiftDate} from '../../../../contract/rules/calendar';
import {QUEUE_CLOSING_HOUR} from '../../../../contract/rules/queue/queueDay';
import {idInput} from '../../../../contract/schemas/common';
import {clinicScope} from '../../shared/access/accessScope';
import {type Params, preparedUnscoped} from '../../shared/database/statements';
import {Refusal} from '../../shared/refusals/Refusal';
import {atClinicTime} from '../../shared/time/clinicTime';
import type {Work} from '../../shared/work/work';
import {clinics} from '../clinics/tables';
import {queueDates} from '../queue/entries';
import {waitEntries} from '../queue/tables';
import {presentToken, TOKEN_FIELDS} from './presentToken';
import {readWaitingRoom} from './readWaitingRoom';

const CLOSING_TIME = `${String(QUEUE_CLOSING_HOUR).padStart(2, '0')}:00`;

const selectByKey = preparedUnscoped((db, {key}: Params<{key: string}>) =>
  db
    .select({...TOKEN_FIELDS, timezone: clinics.timezone})
    .from(waitEntries)
    .innerJoin(clinics, eq(clinics.id, waitEntries.clinicId))
    .where(eq(waitEntries.linkKey, key)),
);

export const linkEnded = () => new Refusal(403, 'link_ended');

/** The entry behind a link, or the one that has replaced it, until its day's queue closes. */
const findEntry = async (work: Work, key: string) => {
  const [first] = idInput.safeParse(key).success ? await selectByKey(work.unscopedDb, {key}) : [];
  if (!first) {
    throw linkEnded();
  }
  const {clinicId, patientId, timezone} = first;
  let entry = first;
  while (entry.replacedById) {
    // Once a merge is undone, the other entry is someone else's.
    const isNext = and(
      eq(waitEntries.id, entry.replacedById),
      eq(waitEntries.patientId, patientId),
    );
    const [next] = await clinicScope(work, clinicId).select(waitEntries, isNext, TOKEN_FIELDS);
    entry = {...entry, replacedById: null, ...next};
  }
  if (entry.date < queueDates(timezone, work.now).openFrom) {
    throw linkEnded();
  }
  return {entry, former: entry.id === first.id ? undefined : first};
};

export const findTokenLink = async (work: Work, key: string) => {
  const {entry, former} = await findEntry(work, key);
  return {
    ...entry,
    doctorId: former ? undefined : entry.doctorId,
    endsAt: atClinicTime(entry.timezone, shiftDate(entry.date, 1), CLOSING_TIME),
  };
};

export const readTokenPage = async (work: Work, key: string) => {
  const {entry, former} = await findEntry(work, key);
  const room = await readWaitingRoom(work, entry.clinicId);
  return {...room, ...(await presentToken(work, room, entry, former))};
};

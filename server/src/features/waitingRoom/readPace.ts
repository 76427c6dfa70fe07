import {millisecondsInMinute} from 'date-fns/constants';
import {desc, sql} from 'drizzle-orm';

import {learnPace, type Pace, PACE_TOKEN_COUNT} from '../../../../contract/rules/queue/learnPace';
import type {Clinic} from '../../../../contract/schemas/clinics';
import {clinicScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import type {Params} from '../../shared/database/statements';
import type {Work} from '../../shared/work/work';
import {waitEntries} from '../queue/tables';

const {date, token, orderKey, arrivedAt, calledAt} = waitEntries;
const closedAt = sql`${waitEntries.closedAt}`.mapWith(waitEntries.closedAt);

// The order is that of the tokens' own index, so older days are never read.
const selectRecent = prepared((scope, {doctorId}: Params<{doctorId: string}>) =>
  scope
    .select(waitEntries, sql`doctor_id = ${doctorId} and closed_at is not null`, {
      date,
      orderKey,
      arrivedAt,
      calledAt,
      closedAt,
    })
    .orderBy(desc(date), desc(token))
    .limit(PACE_TOKEN_COUNT),
);

// Every open link asks after every move, and a pace hardly changes within a minute.
let learned = {minute: 0, paces: new Map<string, Promise<Pace>>()};

export const readPace = (work: Work, {id, avgConsultMin}: Clinic, doctorId: string) => {
  const minute = Math.floor(work.now.getTime() / millisecondsInMinute);
  if (learned.minute !== minute) {
    learned = {minute, paces: new Map()};
  }
  const {paces} = learned;
  const key = `${doctorId} ${avgConsultMin}`;
  const pace =
    paces.get(key) ??
    selectRecent(clinicScope(work, id), {doctorId}).then(
      tokens => learnPace(tokens, avgConsultMin),
      error => {
        paces.delete(key);
        throw error;
      },
    );
  paces.set(key, pace);
  return pace;
};

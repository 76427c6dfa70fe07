import {desc, sql} from 'drizzle-orm';

import {isActive} from '../../../../contract/rules/queue/moves';
import {clinicScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import type {Params} from '../../shared/database/statements';
import {readFamily} from '../../shared/events/readAudiences';
import type {ClinicCall} from '../../shared/http/call';
import {queueDates} from '../queue/entries';
import {waitEntries} from '../queue/tables';
import {presentToken, TOKEN_FIELDS} from './presentToken';
import {readWaitingRoom} from './readWaitingRoom';

const selectTokens = prepared(
  (scope, {patientIds, openFrom}: Params<{patientIds: string[]; openFrom: string}>) =>
    scope
      .select(
        waitEntries,
        sql`patient_id = any(${patientIds}) and date >= ${openFrom}`,
        TOKEN_FIELDS,
      )
      .orderBy(desc(waitEntries.closedAt), waitEntries.joinedAt, waitEntries.id),
);

const readFamilyEntries = async (call: ClinicCall) => {
  const {clinicId, clinic} = call.actor;
  const family = await readFamily(call);
  const entries = await selectTokens(clinicScope(call, clinicId), {
    patientIds: family.map(({patientId}) => patientId),
    openFrom: queueDates(clinic.timezone, call.now).openFrom,
  });
  return family.flatMap(({memberId, patientId}) => {
    const own = entries.filter(entry => entry.patientId === patientId);
    // Active entries sort first, so a missed turn shows only while it is the patient's latest.
    return own
      .filter((entry, index) => isActive(entry) || (index === 0 && entry.status === 'no_show'))
      .map(entry => ({memberId, entry, former: own.find(each => each.replacedById === entry.id)}));
  });
};

/** The queues, with the tokens of every record that the caller's sign-in is linked to. */
export const readLobby = async (call: ClinicCall) => {
  const [room, held] = await Promise.all([
    readWaitingRoom(call, call.actor.clinicId),
    readFamilyEntries(call),
  ]);
  const tokens = held.map(async ({memberId, entry, former}) => ({
    ...(await presentToken(call, room, entry, former)),
    id: entry.id,
    memberId,
    arrivedAt: entry.arrivedAt,
  }));
  return {...room, tokens: await Promise.all(tokens)};
};

import {and, desc, getTableColumns, isNull, sql} from 'drizzle-orm';

import {listDangerousVitals} from '../../../../contract/rules/chart/vitals';
import {oldestOpenDate} from '../../../../contract/rules/queue/queueDay';
import {prepared} from '../../shared/access/prepared';
import {isOnOrAfter} from '../../shared/database/fragments';
import type {Params} from '../../shared/database/statements';
import type {TeamCall} from '../../shared/http/call';
import {clinicDay} from '../../shared/time/clinicTime';
import {patients} from '../patients/tables';
import {vitals} from './tables';

const selectSince = prepared((scope, {from}: Params<{from: string}>) =>
  scope
    .select(vitals, and(isOnOrAfter(vitals.date, from), isNull(vitals.enteredInErrorAt)), {
      ...getTableColumns(vitals),
      dob: sql<string>`(select dob from ${patients} patient where patient.id = vitals.patient_id)`,
    })
    .orderBy(desc(vitals.takenAt), desc(vitals.id)),
);

/**
 * All of the queue day's readings of each patient who had a dangerous one, or of everyone,
 * so that a device can lay its unsent changes over them. It is apart from the queue's own read,
 * which patients share.
 */
export const listVitalsInDanger = async ({scope, actor, now}: TeamCall, isOfEveryone: boolean) => {
  const from = oldestOpenDate(now, clinicDay(actor.clinic.timezone, now).utcOffsetMin);
  const rows = await selectSince(scope, {from});
  if (isOfEveryone) {
    return rows;
  }
  const patientIds = new Set(
    rows
      .filter(row => listDangerousVitals(row, row.dob, row.date).length > 0)
      .map(row => row.patientId),
  );
  return rows.filter(row => patientIds.has(row.patientId));
};

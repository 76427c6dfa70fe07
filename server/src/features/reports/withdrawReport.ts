import {and, eq, isNull} from 'drizzle-orm';

import {lockPatientOf} from '../../shared/access/accessScope';
import {expireCaches} from '../../shared/access/expireCaches';
import {toCentre, toMember, toPatient, toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {accessDenied} from '../../shared/refusals/Refusal';
import {doctorAudiences} from '../accounts/members/doctorAudiences';
import {members} from '../accounts/tables';
import {withdrawLabValues} from '../observations/changeLabValues';
import {reopenUnanswered} from '../orders/anyLabOrders';
import {centreAudiences, lockOrder, moveOrder} from '../orders/orderMoves';
import {presentReport} from './presentReport';
import {findReport} from './readReports';
import {reports} from './tables';

const isNotWithdrawn = isNull(reports.withdrawnAt);

/** An order that is left with no report goes back to the centre's inbox. */
export const withdrawReport = async (
  call: Call<'doctor' | 'staff' | 'centre'>,
  id: string,
  reason: string,
) => {
  const {scope, actor, doneAt} = call;
  const report = await findReport(call, id);
  if (actor.role === 'staff' && report.centreId) {
    throw accessDenied();
  }
  const order = report.orderId ? await lockOrder(call, report.orderId) : undefined;
  const [row] = await scope
    .update(reports, and(eq(reports.id, id), isNotWithdrawn, lockPatientOf(reports)), {
      withdrawnAt: doneAt,
      withdrawalReason: reason,
    })
    .returning();
  if (!row) {
    return presentReport(call, await findReport(call, id));
  }

  const values = await withdrawLabValues(call, id);
  if (!row.centreId) {
    await reopenUnanswered(
      call,
      [row, ...values].map(({orderId}) => orderId),
    );
  }
  const centre = order ? centreAudiences(order) : [];
  if (
    order?.centreId &&
    order.status === 'resulted' &&
    (await scope.count(reports, and(eq(reports.orderId, order.id), isNotWithdrawn))) === 0
  ) {
    await moveOrder(call, order, 'received');
  } else {
    call.emit(
      'order.changed',
      row.orderId ?? id,
      toTeam(row.clinicId),
      toPatient(row.patientId),
      ...centre,
    );
  }
  const self = actor.role === 'centre' ? toCentre(actor.centreId) : toMember(actor.memberId);
  const others = [...(await doctorAudiences(call, row)), ...centre].filter(
    audience => audience !== self,
  );
  call.emit('record.withdrawn', row.patientId, toTeam(row.clinicId), ...centre);
  // It may be another person's, so the patient's devices must not keep it.
  await expireCaches(call, eq(members.patientId, row.patientId));
  call.notify('reportWithdrawn', row, [...others, toPatient(row.patientId)]);
  return presentReport(call, {...report, ...row}, 'withdrawn');
};

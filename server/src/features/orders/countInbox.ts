import {sql} from 'drizzle-orm';

import {OPEN_ORDER_STATUSES} from '../../../../contract/schemas/orders';
import {preparedInReach} from '../../shared/access/reach';
import {given, isOneOf, rowsOf} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {prescriptionOwners} from '../prescriptions/findPrescription';
import {prescriptions} from '../prescriptions/tables';
import {awaitsDoctor} from '../reports/readReports';
import {reports} from '../reports/tables';
import {orders} from './tables';

const selectCount = preparedInReach((db, inReach, role) =>
  rowsOf<{count: number}>(
    db,
    role === 'doctor'
      ? sql`
        select count(*)::int from ${reports}
        where ${inReach(reports)} and ${awaitsDoctor(given('memberId'))}`
      : sql`
        select count(*)::int from (
          select from ${orders}
          where ${inReach(orders)} and ${isOneOf(orders.status, OPEN_ORDER_STATUSES)}
          union all
          select from ${prescriptions} where ${inReach(prescriptionOwners)} and status = 'sent'
        ) waiting`,
  ),
);

/** A number alone, so that a tab's badge is not logged as a view of every record behind it. */
export const countInbox = async (call: Call<'doctor' | 'centre'>) =>
  foundOrDenied(await selectCount(call, {memberId: call.actor.memberId}));

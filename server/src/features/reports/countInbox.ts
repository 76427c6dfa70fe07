import {sql} from 'drizzle-orm';

import {OPEN_ORDER_STATUSES} from '../../../../contract/schemas/inboxFilters';
import {preparedSql} from '../../shared/access/prepared';
import {isOneOf} from '../../shared/database/fragments';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {orders} from '../orders/tables';
import {prescriptionRecord} from '../prescriptions/record';
import {prescriptions} from '../prescriptions/tables';
import {awaitsDoctor} from '../reports/readReports';
import {reports} from '../reports/tables';

const selectCount = preparedSql<{count: number}, {memberId: string}>((scope, {memberId}) =>
  scope.access.level === 'clinic'
    ? sql`
        select count(*)::int from ${reports}
        where ${scope.covers(reports)} and ${awaitsDoctor(memberId)}`
    : sql`
        select count(*)::int from (
          select from ${orders}
          where ${scope.covers(orders)} and ${isOneOf(orders.status, OPEN_ORDER_STATUSES)}
          union all
          select from ${prescriptions} where ${scope.covers(prescriptionRecord)} and status = 'sent'
        ) waiting`,
);

/** A number alone, so that a tab's badge is not logged as a view of every record behind it. */
export const countInbox = async (call: Call<'doctor' | 'centre'>) =>
  foundOrDenied(await selectCount(call.scope, {memberId: call.actor.memberId}));

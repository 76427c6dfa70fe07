import {and, eq, inArray} from 'drizzle-orm';

import {OPEN_ORDER_STATUSES} from '../../../../contract/schemas/orders';
import {reach} from '../../shared/access/reach';
import type {Call} from '../../shared/http/route';
import {prescriptionOwners} from '../prescriptions/findPrescription';
import {prescriptions} from '../prescriptions/tables';
import {awaitsDoctor} from '../reports/readReports';
import {reports} from '../reports/tables';
import {orders} from './tables';

/** A number alone, so that a tab's badge is not logged as a view of every record behind it. */
export const countInbox = async ({db, actor}: Call<'doctor' | 'centre'>) => {
  if (actor.role === 'doctor') {
    return {count: await db.$count(reports, and(reach(actor, reports), awaitsDoctor(actor)))};
  }
  const [orderCount, prescriptionCount] = await Promise.all([
    db.$count(orders, and(reach(actor, orders), inArray(orders.status, OPEN_ORDER_STATUSES))),
    db.$count(
      prescriptions,
      and(reach(actor, prescriptionOwners), eq(prescriptions.status, 'sent')),
    ),
  ]);
  return {count: orderCount + prescriptionCount};
};

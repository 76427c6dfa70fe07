import {and, count, desc, getTableColumns, isNull, sql} from 'drizzle-orm';

import type {PageQuery} from '../../../../contract/schemas/common';
import {prepared} from '../../shared/access/prepared';
import {isPastCursor, newestFirst, type PageValues, toPage} from '../../shared/database/paging';
import type {Params} from '../../shared/database/statements';
import {readAudiences} from '../../shared/events/readAudiences';
import type {Call} from '../../shared/http/call';
import {patientRecord} from '../patients/record';
import {patients} from '../patients/tables';
import {clinicNotices, notices} from './tables';

type Addressees = {audiences: string[]};

const isAddressedTo = ({audiences}: Params<Addressees>) =>
  sql`${notices.audience} = any(${audiences})`;

const patientName = sql<string | null>`(
  select name from ${patients} patient where patient.id = notices.patient_id)`;

const selectPage = prepared((scope, page: Params<PageValues & Addressees>) =>
  scope
    .select(
      clinicNotices,
      and(isAddressedTo(page), isPastCursor(notices.createdAt, notices.id, page)),
      {
        ...getTableColumns(notices),
        patientName: scope.access.level === 'patient' ? sql<null>`null` : patientName,
      },
    )
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(page.fetchCount),
);

const selectBadge = prepared((scope, params: Params<Addressees>) =>
  scope.select(clinicNotices, and(isAddressedTo(params), isNull(notices.readAt)), {
    unreadCount: count(),
    wantsBanners:
      scope.access.level === 'patient'
        ? sql<boolean>`${scope.select(patientRecord, undefined, {wants: patients.wantsNotices})}`
        : sql<boolean>`true`,
  }),
);

export const listNotices = async (call: Call, query: PageQuery) => {
  const audiences = await readAudiences(call);
  const [rows, [badge]] = await Promise.all([
    selectPage(call.scope, {audiences, ...newestFirst(query)}),
    selectBadge(call.scope, {audiences}),
  ]);
  return {
    ...toPage(rows, query.limit, row => [row.createdAt, row.id]),
    unreadCount: badge?.unreadCount ?? 0,
    wantsBanners: badge?.wantsBanners ?? true,
  };
};

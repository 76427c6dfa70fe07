import {and, count, getTableColumns, isNull, sql} from 'drizzle-orm';

import type {PageQuery} from '../../../../contract/schemas/common';
import {prepared, preparedSql} from '../../shared/access/prepared';
import {opaque, selection} from '../../shared/database/fragments';
import {newestFirst, type PageValues, toPage} from '../../shared/database/paging';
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

type Row = typeof notices.$inferSelect & {patientName: string | null};

// Each audience's newest come from the index in order. PostgreSQL takes one audience to have a
// patient's few notices, and would sort a pharmacy's thousands, so it is asked for as a range.
// `is true` keeps a centre's scope from becoming a join, which would be sorted too.
const selectPage = preparedSql<Row, PageValues & Addressees>((scope, page) => {
  const fields = selection({
    ...getTableColumns(notices),
    patientName: scope.access.level === 'patient' ? sql`null` : patientName,
  });
  const newest = sql`created_at desc, id desc limit ${opaque(page.fetchCount, 'int')}`;
  return sql`
    select ${fields} from unnest(${opaque(page.audiences, 'text[]')}) addressee, lateral (
      select * from ${notices}
      where (${scope.covers(clinicNotices)}) is true and audience >= addressee
        and (audience, created_at, id) < (addressee, ${page.cursorAt}, ${page.cursorId})
      order by audience desc, ${newest}) notices
    order by ${newest}`;
});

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

import {and, count, desc, isNull, sql} from 'drizzle-orm';

import type {PageQuery} from '../../../../contract/schemas/common';
import {ownedInClinic, preparedInReach} from '../../shared/access/reach';
import {isPastCursor, newestFirst, toPage} from '../../shared/database/paging';
import {given} from '../../shared/database/prepared';
import {audiencesOf} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {patients} from '../patients/tables';
import {notices} from './tables';

const isAddressed = sql`${notices.audience} = any(${given('audiences')})`;

const selectPage = preparedInReach((db, inReach) =>
  db
    .select()
    .from(notices)
    .where(
      and(
        isAddressed,
        inReach(ownedInClinic(notices.clinicId)),
        isPastCursor(notices.createdAt, notices.id),
      ),
    )
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(sql.placeholder('fetchCount')),
);

const selectStanding = preparedInReach((db, inReach, role) =>
  db
    .select({
      unreadCount: count(),
      wantsBanners:
        role === 'patient'
          ? sql<boolean>`${db
              .select({wants: patients.wantsNotices})
              .from(patients)
              .where(inReach({clinicId: patients.clinicId, patientId: patients.id}))}`
          : sql<boolean>`true`,
    })
    .from(notices)
    .where(and(isAddressed, inReach(ownedInClinic(notices.clinicId)), isNull(notices.readAt))),
);

export const listNotices = async (call: Call, query: PageQuery) => {
  const audiences = audiencesOf(call.actor);
  const [rows, [standing]] = await Promise.all([
    selectPage(call, {audiences, ...newestFirst(query)}),
    selectStanding(call, {audiences}),
  ]);
  return {
    ...toPage(rows, query.limit, row => [row.createdAt, row.id]),
    unreadCount: standing?.unreadCount ?? 0,
    wantsBanners: standing?.wantsBanners ?? true,
  };
};

import {and, eq} from 'drizzle-orm';

import type {TeamRole} from '../../shared/access/actor';
import {reach} from '../../shared/access/reach';
import {toCentre, toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {readPlaceName} from '../accounts/places';
import {members} from '../accounts/tables';
import {centreLinks} from './tables';

type Link = {clinicId: string; centreId: string};

const announceLink = async (
  work: Work,
  change: 'linked' | 'unlinked',
  {clinicId, centreId}: Link,
) => {
  const detail = await readPlaceName(work, {centreId});
  work.audit({action: `centre.${change}`, entityId: centreId, clinicId, detail});
  work.emit('centre.changed', centreId, toTeam(clinicId), toCentre(centreId));
};

export const linkCentre = async (work: Work, link: Link) => {
  await work.db
    .insert(centreLinks)
    .values({...link, createdAt: work.at})
    .onConflictDoNothing();
  await announceLink(work, 'linked', link);
};

export const unlinkCentre = async (call: Call<TeamRole>, centreId: string) => {
  const {db, actor} = call;
  const link = foundOrDenied(
    await db
      .delete(centreLinks)
      .where(and(eq(centreLinks.centreId, centreId), reach(actor, centreLinks)))
      .returning(),
  );
  await db
    .update(members)
    .set({defaultPharmacyId: null})
    .where(
      and(
        reach(actor, members),
        eq(members.role, 'doctor'),
        eq(members.defaultPharmacyId, centreId),
      ),
    );
  await announceLink(call, 'unlinked', link);
};

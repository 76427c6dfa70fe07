import {and, eq} from 'drizzle-orm';

import {clinicScope} from '../../shared/access/accessScope';
import {expireCaches} from '../../shared/access/expireCaches';
import {toCentre, toTeam} from '../../shared/events/audiences';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {readOrganisationName} from '../accounts/organisations';
import {members} from '../accounts/tables';
import {centreLinks} from './tables';

type Link = {clinicId: string; centreId: string};

const announceLink = async (
  work: Work,
  change: 'linked' | 'unlinked',
  {clinicId, centreId}: Link,
) => {
  const detail = await readOrganisationName(work, {centreId});
  work.audit(`centre.${change}`, {id: centreId, clinicId}, detail);
  work.emit('centre.changed', centreId, toTeam(clinicId), toCentre(centreId));
};

export const linkCentre = async (work: Work, link: Link) => {
  await clinicScope(work, link.clinicId)
    .insert(centreLinks, {centreId: link.centreId, createdAt: work.at})
    .onConflictDoNothing();
  await announceLink(work, 'linked', link);
};

/** A doctor who had it as their default pharmacy gets `successorId` instead. */
export const unlinkCentre = async (
  work: Work,
  {clinicId, centreId}: Link,
  successorId: string | null = null,
) => {
  const scope = clinicScope(work, clinicId);
  const link = foundOrDenied(
    await scope.delete(centreLinks, eq(centreLinks.centreId, centreId)).returning(),
  );
  await scope.update(
    members,
    and(eq(members.role, 'doctor'), eq(members.defaultPharmacyId, centreId)),
    {defaultPharmacyId: successorId},
  );
  await expireCaches(work, eq(members.centreId, centreId));
  await announceLink(work, 'unlinked', link);
};

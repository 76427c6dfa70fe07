import {and, eq} from 'drizzle-orm';

import {clinicScope} from '../../shared/access/accessScope';
import {toCentre, toTeam} from '../../shared/events/audiences';
import type {TeamCall} from '../../shared/http/call';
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

export const unlinkCentre = async (call: TeamCall, centreId: string) => {
  const {scope} = call;
  const link = foundOrDenied(
    await scope.delete(centreLinks, eq(centreLinks.centreId, centreId)).returning(),
  );
  await scope.update(
    members,
    and(eq(members.role, 'doctor'), eq(members.defaultPharmacyId, centreId)),
    {defaultPharmacyId: null},
  );
  await announceLink(call, 'unlinked', link);
};

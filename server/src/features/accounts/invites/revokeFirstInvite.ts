import type {Work} from '../../../shared/work/work';
import {inOrganisation, type Organisation} from '../organisations';
import {invites, members} from '../tables';

/** False if someone has joined already. The caller must then throw, which undoes this. */
export const revokeFirstInvite = async ({unscopedDb}: Work, organisation: Organisation) => {
  // Deleting first waits for an acceptance that is under way, which the count then sees.
  await unscopedDb.delete(invites).where(inOrganisation(invites, organisation));
  return (await unscopedDb.$count(members, inOrganisation(members, organisation))) === 0;
};

import {eq} from 'drizzle-orm';

import {hideLinkSecret} from '../../../../contract/privateAddresses';
import {MAX_DISPLAY_LINKS} from '../../../../contract/schemas/waitingRoom';
import {newSecret} from '../../shared/access/secrets';
import {type Params, preparedUnscoped} from '../../shared/database/statements';
import {toLink, toTeam} from '../../shared/events/audiences';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {displayLinks} from './tables';
import {linkEnded} from './tokenLink';

// 96 random bits: unguessable, and short enough to type with a TV's remote.
const KEY_LENGTH = 16;

const selectByKey = preparedUnscoped((db, {key}: Params<{key: string}>) =>
  db.select().from(displayLinks).where(eq(displayLinks.key, key)),
);

const withUrl = ({services}: Work, link: typeof displayLinks.$inferSelect) => ({
  ...link,
  url: hideLinkSecret(`${services.publicUrl}/app/display/${link.key}`),
});

const announceDisplayLinks = ({emit, actor: {clinicId}}: TeamCall) =>
  emit('clinic.changed', clinicId, toTeam(clinicId));

export const findDisplayLink = async ({unscopedDb}: Work, key: string) => {
  const [link] = await selectByKey(unscopedDb, {key});
  if (!link) {
    throw linkEnded();
  }
  return link;
};

export const listDisplayLinks = async (call: TeamCall) => {
  const links = await call.scope.select(displayLinks).orderBy(displayLinks.createdAt);
  return {items: links.map(link => withUrl(call, link)), nextCursor: null};
};

export const createDisplayLink = async (call: TeamCall, name: string) => {
  const {scope, at} = call;
  if ((await scope.count(displayLinks)) >= MAX_DISPLAY_LINKS) {
    throw new Refusal(409, 'too_many_displays', {values: {limit: MAX_DISPLAY_LINKS}});
  }
  const key = newSecret().slice(0, KEY_LENGTH);
  const link = foundOrDenied(
    await scope.insert(displayLinks, {name, key, createdAt: at}).returning(),
  );
  call.audit('display.created', {id: link.id}, name);
  announceDisplayLinks(call);
  return withUrl(call, link);
};

export const revokeDisplayLink = async (call: TeamCall, id: string) => {
  const {name} = foundOrDenied(await call.scope.delete(displayLinks, id).returning());
  call.audit('display.revoked', {id}, name);
  call.closeStreams(toLink(id));
  announceDisplayLinks(call);
};

export const revokeAllDisplayLinks = async (work: Work) => {
  const revoked = await work.unscopedDb.delete(displayLinks).returning();
  revoked.forEach(({id}) => work.closeStreams(toLink(id)));
};

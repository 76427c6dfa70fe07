import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';

import {MAX_DISPLAY_LINKS} from '../../../../contract/schemas/lobby';
import type {TeamRole} from '../../shared/access/actor';
import {reach} from '../../shared/access/reach';
import {newSecret} from '../../shared/access/secrets';
import {given, prepared} from '../../shared/database/prepared';
import {toLink} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {displayLinks} from './tables';
import {linkEnded} from './tokenLink';

// 96 random bits: unguessable, and short enough to type with a TV's remote.
const KEY_LENGTH = 16;

const selectByKey = prepared(db =>
  db
    .select()
    .from(displayLinks)
    .where(eq(displayLinks.key, given('key'))),
);

const withUrl = ({services}: Work, link: typeof displayLinks.$inferSelect) => ({
  ...link,
  url: `${services.publicUrl}/app/display/${link.key}`,
});

export const findDisplayLink = async ({db}: Work, key: string) => {
  const [link] = await selectByKey(db, {key});
  if (!link) {
    throw linkEnded();
  }
  return link;
};

export const listDisplayLinks = async (call: Call<TeamRole>) => {
  const links = await call.db
    .select()
    .from(displayLinks)
    .where(reach(call.actor, displayLinks))
    .orderBy(displayLinks.createdAt);
  return {items: links.map(link => withUrl(call, link)), nextCursor: null};
};

export const createDisplayLink = async (call: Call<TeamRole>, name: string) => {
  const {db, actor, at} = call;
  if ((await db.$count(displayLinks, reach(actor, displayLinks))) >= MAX_DISPLAY_LINKS) {
    throw new Refusal(409, 'too_many_displays', {values: {limit: MAX_DISPLAY_LINKS}});
  }
  const link = {
    id: randomUUID(),
    clinicId: actor.clinicId,
    name,
    key: newSecret().slice(0, KEY_LENGTH),
    createdAt: at,
  };
  await db.insert(displayLinks).values(link);
  call.audit({action: 'display.created', entityId: link.id, detail: name});
  return withUrl(call, link);
};

export const revokeDisplayLink = async (call: Call<TeamRole>, id: string) => {
  const {name} = foundOrDenied(
    await call.db
      .delete(displayLinks)
      .where(and(eq(displayLinks.id, id), reach(call.actor, displayLinks)))
      .returning(),
  );
  call.audit({action: 'display.revoked', entityId: id, detail: name});
  call.closeStreams(toLink(id));
};

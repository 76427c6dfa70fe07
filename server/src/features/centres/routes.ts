import {TEAM} from '../../../../contract/schemas/accounts';
import {
  centreListSchema,
  centreSchema,
  inviteCentreInput,
  linkCentreInput,
  linkCodeSchema,
} from '../../../../contract/schemas/centres';
import {idParams} from '../../../../contract/schemas/common';
import {type Feature, route} from '../../shared/http/route';
import {clearExpired} from '../../shared/jobs/clearExpired';
import {inviteCentre, inviteCentreAgain} from './inviteCentre';
import {createLinkCode, redeemLinkCode, triesByCentre} from './linkCodes';
import {unlinkCentre} from './links';
import {listCentres} from './listCentres';
import {centreCodes} from './tables';

export const centresFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/centres',
      summary: "List a clinic's linked centres, or read your own centre and its clinics",
      allow: [...TEAM, 'centre'],
      reply: centreListSchema,
      handle: listCentres,
    }),
    route({
      method: 'post',
      path: '/centres',
      summary: 'Create and link a centre, and invite its first user',
      allow: TEAM,
      adminOnly: true,
      body: inviteCentreInput,
      reply: centreSchema,
      status: 201,
      handle: (call, {body}) => inviteCentre(call, body),
    }),
    route({
      method: 'post',
      path: '/centres/codes',
      summary: 'Make a one-time code with which a centre links itself to this clinic',
      allow: TEAM,
      adminOnly: true,
      holdsSecret: true,
      reply: linkCodeSchema,
      status: 201,
      handle: createLinkCode,
    }),
    route({
      method: 'post',
      path: '/centres/link',
      summary: 'Link your centre to the clinic that gave you this code',
      allow: ['centre'],
      adminOnly: true,
      holdsSecret: true,
      body: linkCentreInput,
      reply: centreSchema,
      before: call => triesByCentre.spend(call, call.actor.centreId),
      handle: (call, {body}) => redeemLinkCode(call, body.code),
    }),
    route({
      method: 'post',
      path: '/centres/:id/invite',
      summary: 'Replace the first invite of a centre that nobody has joined yet',
      allow: TEAM,
      adminOnly: true,
      params: idParams,
      body: inviteCentreInput.pick({email: true}),
      handle: (call, {params, body}) => inviteCentreAgain(call, params.id, body.email),
    }),
    route({
      method: 'delete',
      path: '/centres/:id',
      summary: 'Unlink a centre. Its access ends at once, and the clinic keeps its reports',
      allow: TEAM,
      adminOnly: true,
      params: idParams,
      handle: (call, {params}) => unlinkCentre(call, params.id),
    }),
  ],
  sweeps: [clearExpired(centreCodes)],
};

import {type Feature, route} from '../../shared/http/route';
import {clearExpired} from '../../shared/jobs/clearExpired';
import {databaseRestored} from '../../shared/restore/noticeRestore';
import {centreRecognised} from '../accounts/hooks';
import {inviteCentre, inviteCentreAgain} from './inviteCentre';
import {createLinkCode, redeemLinkCode, triesByCentre} from './linkCodes';
import {unlinkCentre} from './links';
import {listCentres} from './listCentres';
import {replaceInvitedCentre} from './replaceInvitedCentre';
import {centreCodes} from './tables';

export const centresFeature: Feature = {
  routes: [
    route('GET /centres', listCentres),
    route('POST /centres', (call, {body}) => inviteCentre(call, body)),
    route('POST /centres/codes', createLinkCode),
    route('POST /centres/link', {
      before: call => triesByCentre.spend(call, call.actor.centreId),
      handle: (call, {body}) => redeemLinkCode(call, body.code),
    }),
    route('POST /centres/:id/invite', (call, {params, body}) =>
      inviteCentreAgain(call, params.id, body.email),
    ),
    route('DELETE /centres/:id', (call, {params}) =>
      unlinkCentre(call, {clinicId: call.actor.clinicId, centreId: params.id}),
    ),
  ],
  listeners: [
    centreRecognised.listen(replaceInvitedCentre),
    databaseRestored.listen(({unscopedDb}) => unscopedDb.delete(centreCodes)),
  ],
  sweeps: [clearExpired(centreCodes)],
};

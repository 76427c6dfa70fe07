import {route} from '../../../shared/http/route';
import {issueDeskCode} from './deskCodes';
import {linkRecord} from './linkRecord';
import {readPatientAccess, unlinkSignIn} from './patientAccess';

export const linkingRoutes = [
  route('POST /auth/link', (call, {body}) => linkRecord(call, body)),
  route('GET /patients/:id/access', (call, {params}) => readPatientAccess(call, params.id)),
  route('POST /patients/:id/access/code', (call, {params}) => issueDeskCode(call, params.id)),
  route('DELETE /patients/:id/access/:memberId', (call, {params}) =>
    unlinkSignIn(call, params.id, params.memberId),
  ),
];

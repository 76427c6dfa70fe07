import {type Feature, route} from '../../shared/http/route';
import {leftClinic} from '../accounts/members/hooks';
import {clearOldNotices} from './clearOldNotices';
import {listNotices} from './listNotices';
import {passOnAlerts} from './passOnAlerts';
import {readNotices} from './readNotices';
import {patientTextRecord} from './record';
import {sendPatientText} from './textPatient';

export const noticesFeature: Feature = {
  routes: [
    route('GET /notices', (call, {query}) => listNotices(call, query)),
    route('POST /notices/read', (call, {body}) => readNotices(call, body.ids)),
  ],
  listeners: [leftClinic.listen(passOnAlerts)],
  jobs: [sendPatientText],
  sweeps: [clearOldNotices],
  recordKinds: [patientTextRecord],
};

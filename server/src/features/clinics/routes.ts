import {type Feature, route} from '../../shared/http/route';
import {Refusal} from '../../shared/refusals/Refusal';
import {spendAddressMessage} from '../accounts/limits';
import {readClinic} from '../accounts/readClinic';
import {changeClinic} from './changeClinic';
import {createClinic} from './createClinic';
import {readProgress} from './readProgress';

export const clinicsFeature: Feature = {
  routes: [
    route('POST /clinics', {
      before: async call => {
        if (!call.services.isSignUpOpen) {
          throw new Refusal(403, 'sign_up_closed');
        }
        await spendAddressMessage(call);
      },
      handle: (call, {body}) => createClinic(call, body),
    }),
    route('GET /clinic', call => readClinic(call, call.actor.clinicId)),
    route('PATCH /clinic', (call, {body}) => changeClinic(call, body)),
    route('GET /clinic/progress', readProgress),
  ],
};

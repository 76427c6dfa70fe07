import {TEAM} from '../../../../contract/schemas/accounts';
import {clinicSchema} from '../../../../contract/schemas/clinics';
import {
  clinicChangeInput,
  clinicProgressSchema,
  newClinicInput,
} from '../../../../contract/schemas/clinicSettings';
import {type Feature, route} from '../../shared/http/route';
import {Refusal} from '../../shared/refusals/Refusal';
import {spendAddressMessage} from '../accounts/limits';
import {changeClinic} from './changeClinic';
import {createClinic} from './createClinic';
import {readClinic} from './readClinic';
import {readProgress} from './readProgress';

export const clinicsFeature: Feature = {
  routes: [
    route({
      method: 'post',
      path: '/clinics',
      summary: 'Create a clinic and mail its owner the admin invite',
      allow: 'anyone',
      body: newClinicInput,
      status: 202,
      before: async call => {
        if (!call.services.isSignUpOpen) {
          throw new Refusal(403, 'sign_up_closed');
        }
        await spendAddressMessage(call);
      },
      handle: (call, {body}) => createClinic(call, body),
    }),
    route({
      method: 'get',
      path: '/clinic',
      summary: 'Read your clinic and its doctors',
      allow: [...TEAM, 'patient'],
      reply: clinicSchema,
      handle: call => readClinic(call, call.actor.clinicId),
    }),
    route({
      method: 'patch',
      path: '/clinic',
      summary: 'Change the queue settings or, with the admin flag, the profile',
      allow: TEAM,
      body: clinicChangeInput,
      reply: clinicSchema,
      handle: (call, {body}) => changeClinic(call, body),
    }),
    route({
      method: 'get',
      path: '/clinic/progress',
      summary: 'Read the first-run checklist and the measured consultation length',
      allow: TEAM,
      reply: clinicProgressSchema,
      handle: readProgress,
    }),
  ],
};

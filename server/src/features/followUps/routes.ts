import {type Feature, route} from '../../shared/http/route';
import {listFollowUps} from './readFollowUps';
import {sendReminders} from './sendReminders';
import {changeFollowUp, createFollowUp} from './writeFollowUp';

export const followUpsFeature: Feature = {
  routes: [
    route('GET /followups', (call, {query}) => listFollowUps(call, query)),
    route('POST /followups', (call, {body}) => createFollowUp(call, body)),
    route('PATCH /followups/:id', (call, {params, body}) => changeFollowUp(call, params.id, body)),
  ],
  sweeps: [sendReminders],
};

import {toTeam} from '../../shared/events/audiences';
import {type Feature, route} from '../../shared/http/route';
import {textFailureChanged} from '../notices/hooks';
import {deathChanged} from '../patients/hooks';
import {applyDeathToFollowUps} from './applyDeath';
import {nextDoseListeners} from './nextDoses';
import {listFollowUps} from './readFollowUps';
import {followUpRecord} from './record';
import {sendReminders} from './sendReminders';
import {changeFollowUp, createFollowUp} from './writeFollowUp';

export const followUpsFeature: Feature = {
  routes: [
    route('GET /followups', (call, {query}) => listFollowUps(call, query)),
    route('POST /followups', (call, {body}) => createFollowUp(call, body)),
    route('PATCH /followups/:id', (call, {params, body}) => changeFollowUp(call, params.id, body)),
  ],
  sweeps: [sendReminders],
  recordKinds: [followUpRecord],
  listeners: [
    ...nextDoseListeners,
    deathChanged.listen(applyDeathToFollowUps),
    // A follow-up shows whether its text failed.
    textFailureChanged.listen((work, {subjectId, clinicId}) =>
      work.emit('followup.changed', subjectId, toTeam(clinicId)),
    ),
  ],
};

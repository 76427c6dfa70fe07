import type {
  ChangeFollowUpInput,
  CreateFollowUpInput,
  FollowUp,
} from '../../../../contract/schemas/followUps';
import {defineWrite} from '../../outbox/defineWrite';
import {changeTags} from '../../cache/tags';

type NewFollowUp = CreateFollowUpInput & {id: string; patientName: string};
type Change = {followUp: FollowUp; change: ChangeFollowUpInput};

const NOT_TOLD = {key: 'followUps:writes.notTold'};

export const setFollowUp = defineWrite<NewFollowUp, FollowUp>(
  'setFollowUp',
  ({patientName, ...body}) => ({
    method: 'POST',
    path: '/followups',
    body,
    creates: [body.id],
    needs: body.visitId ? [body.patientId, body.visitId] : [body.patientId],
    refreshes: changeTags('FollowUp', body.patientId),
    title: {key: 'followUps:writes.scheduled', values: {name: patientName}},
    caveat: NOT_TOLD,
    fix: {screen: 'PatientDetail', params: {patientId: body.patientId}},
  }),
);

export const changeFollowUp = defineWrite<Change, FollowUp>(
  'changeFollowUp',
  ({followUp, change}) => ({
    method: 'PATCH',
    path: `/followups/${followUp.id}`,
    body: change,
    needs: [followUp.id],
    refreshes: changeTags('FollowUp', followUp.patientId),
    title: {key: `followUps:writes.${change.status}`, values: {name: followUp.patientName}},
    caveat: change.status === 'completed' ? undefined : NOT_TOLD,
  }),
);

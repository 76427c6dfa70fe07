import type {
  ChangeFollowUpInput,
  CreateFollowUpInput,
  FollowUp,
} from '../../../../contract/schemas/followUps';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';
import {changeTags} from '../../cache/tags';

type NewFollowUp = CreateFollowUpInput & {id: string; patientName: string};
type Change = {followUp: FollowUp; change: ChangeFollowUpInput};

const NOT_TOLD = {key: 'followUps:writes.notTold'} as const;

export const setFollowUp = defineWrite('setFollowUp', ({patientName, ...body}: NewFollowUp) => ({
  ...toRequest('POST /followups', body),
  creates: [body.id],
  needs: body.visitId ? [body.patientId, body.visitId] : [body.patientId],
  refreshes: changeTags('FollowUp', body.patientId),
  title: {key: 'followUps:writes.scheduled', values: {name: patientName}},
  caveat: NOT_TOLD,
  fix: {screen: 'PatientDetail', params: {patientId: body.patientId}},
}));

export const changeFollowUp = defineWrite('changeFollowUp', ({followUp, change}: Change) => ({
  ...toRequest('PATCH /followups/:id', {id: followUp.id, ...change}),
  needs: [followUp.id],
  refreshes: changeTags('FollowUp', followUp.patientId),
  title: {key: `followUps:writes.${change.status}`, values: {name: followUp.patientName}},
  caveat: change.status === 'completed' ? undefined : NOT_TOLD,
}));

import type {Letter} from '../../../../contract/schemas/letters';
import {changeTags} from '../../cache/tags';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';

type Withdrawing = Pick<Letter, 'id' | 'patientId' | 'patient'> & {
  withdrawal: NonNullable<Letter['withdrawal']>;
};

export const signLetter = defineWrite(
  'signLetter',
  ({id, visitId, kind, text, patientId, patient}: Letter) => ({
    ...toRequest('POST /letters', {id, visitId, kind, text}),
    creates: [id],
    needs: [visitId],
    refreshes: [...changeTags('Letter', patientId), ...changeTags('Visit', patientId)],
    title: {key: `letters:writes.${kind}`, values: {name: patient.name}},
    fix: {screen: 'Letter', params: {letterId: id}},
  }),
);

export const withdrawLetter = defineWrite(
  'withdrawLetter',
  ({id, patientId, patient, withdrawal}: Withdrawing) => ({
    ...toRequest('POST /letters/:id/withdrawal', {id, reason: withdrawal.reason}),
    needs: [id],
    refreshes: changeTags('Letter', patientId),
    title: {key: 'letters:writes.withdraw', values: {name: patient.name}},
    caveat: {key: 'followUps:writes.notTold'},
  }),
);

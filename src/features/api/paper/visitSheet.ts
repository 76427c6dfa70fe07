import {toRequest} from '../../http/request';
import {queueTypedText} from '../visits/typedText';
import type {VisitSubject} from '../visits/visitWrites';
import type {PaperDocument} from './paperDocument';

export const visitSheet = (subject: VisitSubject): PaperDocument => ({
  request: toRequest('GET /visits/:id/pdf', {id: subject.visitId}),
  patientId: subject.patientId,
  prepare: queueTypedText(subject),
  readSaved: async dispatch => dispatch((await import('./readSavedSheet')).readSavedSheet(subject)),
});

import type {ChangeVisitInput, ListedVisit, VisitChange} from '../../../../contract/schemas/visits';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';
import {changeTags} from '../../cache/tags';

/** Which visit a write belongs to, and whose name the send queue shows for it. */
export type VisitSubject = {visitId: string; patientId: string; patientName: string};
export type VisitText = Omit<ChangeVisitInput, 'status'>;

type TextChange = VisitSubject & {
  text: VisitText;
  /** For an amendment, what it replaces. */
  before?: VisitChange['before'];
};

export const startVisit = defineWrite(
  'startVisit',
  ({id, patientId, patientName, date}: ListedVisit) => ({
    ...toRequest('POST /visits', {id, patientId, date}),
    creates: [id],
    needs: [patientId],
    // Calling a patient starts their visit too, unless the call is refused.
    isDoneIfReplied: {visitId: id},
    refreshes: changeTags('Visit', patientId),
    title: {key: 'prescribing:writes.startVisit', values: {name: patientName}},
  }),
);

export const saveVisitText = defineWrite(
  'saveVisitText',
  ({visitId, patientId, patientName, text, before}: TextChange) => ({
    ...toRequest('PATCH /visits/:id', {id: visitId, ...text}),
    needs: [visitId],
    refreshes: changeTags('Visit', patientId),
    // An amendment adds to the visit's history too.
    isShownWhole: !before,
    title: {key: 'prescribing:writes.notes', values: {name: patientName}},
  }),
);

export const finishVisit = defineWrite(
  'finishVisit',
  ({visitId, patientId, patientName}: VisitSubject) => ({
    ...toRequest('PATCH /visits/:id', {id: visitId, status: 'done'}),
    needs: [visitId],
    refreshes: [...changeTags('Visit', patientId), 'Queue', 'Habit'],
    title: {key: 'prescribing:writes.finishVisit', values: {name: patientName}},
  }),
);

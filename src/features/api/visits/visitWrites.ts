import type {
  ChangeVisitInput,
  ListedVisit,
  Visit,
  Vitals,
} from '../../../../contract/schemas/visits';
import {defineWrite} from '../../outbox/defineWrite';
import {changeTags} from '../../cache/tags';

/** Which visit a write belongs to, and whose name the send queue shows for it. */
export type VisitSubject = {visitId: string; patientId: string; patientName: string};
export type VisitText = Omit<ChangeVisitInput, 'status'>;

export const writeTitle = (action: string, name: string) => ({
  key: `prescribing:writes.${action}`,
  values: {name},
});

export const startVisit = defineWrite<ListedVisit, Visit>(
  'startVisit',
  ({id, patientId, patientName, date}) => ({
    method: 'POST',
    path: '/visits',
    body: {id, patientId, date},
    creates: [id],
    needs: [patientId],
    refreshes: changeTags('Visit', patientId),
    title: writeTitle('startVisit', patientName),
  }),
);

export const saveVisitText = defineWrite<VisitSubject & {text: VisitText}, Visit>(
  'saveVisitText',
  ({visitId, patientId, patientName, text}) => ({
    method: 'PATCH',
    path: `/visits/${visitId}`,
    body: text,
    needs: [visitId],
    refreshes: changeTags('Visit', patientId),
    title: writeTitle('notes', patientName),
  }),
);

export const finishVisit = defineWrite<VisitSubject, Visit>(
  'finishVisit',
  ({visitId, patientId, patientName}) => ({
    method: 'PATCH',
    path: `/visits/${visitId}`,
    body: {status: 'done'},
    needs: [visitId],
    refreshes: [...changeTags('Visit', patientId), 'Queue', 'Habit'],
    title: writeTitle('finishVisit', patientName),
  }),
);

export const recordVitals = defineWrite<{vitals: Vitals; patientName: string}, Vitals>(
  'recordVitals',
  ({vitals, patientName}) => ({
    method: 'POST',
    path: '/vitals',
    body: vitals,
    creates: [vitals.id],
    needs: [vitals.patientId],
    refreshes: changeTags('Visit', vitals.patientId),
    title: writeTitle('vitals', patientName),
  }),
);

export const removeVitals = defineWrite<{vitals: Vitals; patientName: string}>(
  'removeVitals',
  ({vitals, patientName}) => ({
    method: 'DELETE',
    path: `/vitals/${vitals.id}`,
    needs: [vitals.id],
    refreshes: changeTags('Visit', vitals.patientId),
    title: writeTitle('removeVitals', patientName),
  }),
);

import {visitChangeSchema} from '../../../../contract/schemas/visits';
import type {TeamCall} from '../../shared/http/call';
import {visitRecord} from '../visits/record';
import {readHistory} from './readHistory';

const FIELDS = visitChangeSchema.shape.before.keyof().options;

export const listVisitChanges = async (call: TeamCall, id: string) => {
  const {patientId, status} = await call.scope.find(visitRecord, id);
  const changes = await readHistory(call, visitRecord, {patientId, recordId: id});
  const finishing = changes.find(({before}) => before.status === 'open');
  const items = changes
    .filter(({before}) => FIELDS.some(field => field in before))
    .map(change => ({
      ...change,
      isAmendment: status === 'done' && change.sequence > (finishing?.sequence ?? 0),
    }));
  return {items, nextCursor: null};
};

import {MEASURES} from '../../../../contract/schemas/visits';
import type {TeamCall} from '../../shared/http/call';
import {vitalsRecord} from '../observations/record';
import {readHistory} from './readHistory';

/** Each correction comes with the whole reading as it was, since half a blood pressure says little. */
export const listVitalsChanges = async (call: TeamCall, id: string) => {
  let reading = await call.scope.find(vitalsRecord, id);
  const changes = await readHistory(call, vitalsRecord, {
    patientId: reading.patientId,
    recordId: id,
  });
  const items = changes
    .filter(({before}) => MEASURES.some(measure => measure in before))
    .map(change => {
      reading = {...reading, ...change.before};
      return {...change, before: reading};
    });
  return {items, nextCursor: null};
};

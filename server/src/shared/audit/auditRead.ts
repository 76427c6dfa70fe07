import {
  isItemised,
  type ReadSubject,
  type ReadVerb,
} from '../../../../contract/schemas/auditActions';
import type {Work} from '../work/work';

/** A patient's own row has no `patientId`. */
export type ReadRecord = {id: string; clinicId: string; patientId?: string};

const patientOf = ({id, patientId = id}: ReadRecord) => patientId;

/** A list is logged under its only record, or else its only patient, or else the clinic. */
export const summariseRecords = (first: ReadRecord, records: ReadRecord[]) => {
  const {clinicId} = first;
  const isOfOnePatient = records.every(record => patientOf(record) === patientOf(first));
  const patientId = isOfOnePatient ? patientOf(first) : null;
  return records.length === 1
    ? {id: first.id, clinicId, patientId}
    : {id: patientId ?? clinicId, clinicId, patientId, recordCount: records.length};
};

/** Logs records that were read together. A centre's list is logged in each of its clinics. */
export const auditRead = (
  work: Work,
  subject: ReadSubject,
  records: ReadRecord[],
  {verb = 'viewed', detail}: {verb?: ReadVerb; detail?: string} = {},
) => {
  const key = isItemised(subject) ? 'id' : 'clinicId';
  for (const [value, record] of new Map(records.map(each => [each[key], each]))) {
    const group = key === 'id' ? [record] : records.filter(each => each[key] === value);
    work.audit(`${subject}.${verb}`, summariseRecords(record, group), detail);
  }
};

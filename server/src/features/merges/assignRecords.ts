import {millisecondsInHour} from 'date-fns/constants';

import type {MergeSide} from '../../../../contract/rules/patients/mergeDetails';
import type {Owner, Owners} from '../../../../contract/schemas/merges';
import {visitRecord} from '../visits/record';
import type {PatientRecord} from './listRecords';
import type {MergeRow} from './tables';

const SAME_ATTENDANCE_MS = 12 * millisecondsInHour;

const timeApart = ({at}: PatientRecord, visit: PatientRecord) =>
  Math.max(
    0,
    Date.parse(visit.at) - Date.parse(at),
    Date.parse(at) - Date.parse(visit.endedAt ?? visit.at),
  );

/** Lowest for the visit that was certainly under way, highest for one that was already over. */
const rankOf = ({at}: PatientRecord, visit: PatientRecord) => {
  if (!visit.endedAt || at < visit.at) {
    return 1;
  }
  return at <= visit.endedAt ? 0 : 2;
};

/**
 * Says whose each of a merged patient's records is. An earlier one goes back where it came from,
 * and one under another goes with that. The rest go as `owners` says, or else with their visit.
 */
export const assignRecords = (records: PatientRecord[], merge: MergeRow, owners: Owners) => {
  const byId = new Map(records.map(record => [record.id, record]));
  const origins = new Map<string, MergeSide>([
    ...merge.keptRecordIds.map(id => [id, 'kept'] as const),
    ...Object.values(merge.moved).flatMap(ids => ids.map(id => [id, 'duplicate'] as const)),
  ]);
  const visits = records.filter(({kind}) => kind === visitRecord);
  const isEarlier = ({id}: PatientRecord) => origins.has(id);
  const parentOf = ({parentId}: PatientRecord) => byId.get(parentId ?? '');

  const visitsNear = (record: PatientRecord) =>
    visits
      .filter(visit => timeApart(record, visit) < SAME_ATTENDANCE_MS)
      .sort(
        (a, b) =>
          rankOf(record, a) - rankOf(record, b) ||
          Number(isEarlier(a)) - Number(isEarlier(b)) ||
          timeApart(record, a) - timeApart(record, b),
      );

  /** The visit that a record added on its own, such as a weight, was made for. */
  const visitOf = (record: PatientRecord) =>
    record.kind === visitRecord || isEarlier(record) || parentOf(record)
      ? undefined
      : visitsNear(record)[0];

  // Such as the token or weight of someone who had come in, and was not yet seen at the merge.
  const arrivals = records.filter(
    record =>
      isEarlier(record) &&
      record.kind.merge?.precedesVisit &&
      !parentOf(record) &&
      visitsNear(record).every(({id}) => origins.get(id) !== origins.get(record.id)),
  );

  /** The duplicate, if their token opened this visit or only they had come in at the time. */
  const whoCameFor = (added: PatientRecord) => {
    const under = records.filter(record => isEarlier(record) && parentOf(record) === added);
    const beside = arrivals.filter(
      arrival =>
        timeApart(arrival, added) < SAME_ATTENDANCE_MS &&
        (visitsNear(arrival)[0] ?? added) === added,
    );
    const sides = (under.length > 0 ? under : beside).map(({id}) => origins.get(id));
    return sides.length > 0 && !sides.includes('kept') ? 'duplicate' : 'kept';
  };

  const ownerOf = (record: PatientRecord): Owner => {
    const known = origins.get(record.id) ?? owners[record.id];
    const followed = parentOf(record) ?? (known ? undefined : visitOf(record));
    if (followed) {
      return ownerOf(followed);
    }
    return known ?? whoCameFor(record);
  };

  /** The highest record above this one that was also added since the merge. */
  const headOf = (record: PatientRecord): PatientRecord => {
    const parent = parentOf(record);
    return parent && !isEarlier(parent) ? headOf(parent) : record;
  };

  return records.map(record => ({
    ...record,
    owner: ownerOf(record),
    additionId: isEarlier(record) ? undefined : headOf(record).id,
    hasParent: parentOf(record) !== undefined,
    visitId: visitOf(record)?.id,
  }));
};

export type AssignedRecord = ReturnType<typeof assignRecords>[number];

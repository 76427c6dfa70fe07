import type {Prescription} from '../../schemas/prescriptions';
import type {Visit} from '../../schemas/visits';

type Written = Pick<Prescription, 'id' | 'visitId' | 'createdAt'>;

/**
 * Prescriptions and visits as one list, newest first. A visit goes with its newest prescription, or
 * alone if it has none. While older prescriptions are still to load, so are the visits of their time.
 */
export const listHistory = <Sent extends Written, Seen extends Pick<Visit, 'id' | 'createdAt'>>(
  prescriptions: readonly Sent[],
  visits: readonly Seen[],
  hasOlder: boolean,
) => {
  const from = hasOlder ? (prescriptions.at(-1)?.createdAt ?? '') : '';
  const newestOf = (id: string) => prescriptions.find(({visitId}) => visitId === id);
  const items: {id: string; createdAt: string; prescription?: Sent; visit?: Seen}[] =
    prescriptions.map(prescription => {
      const {id, visitId, createdAt} = prescription;
      const isNewest = newestOf(visitId) === prescription;
      return {
        id,
        createdAt,
        prescription,
        visit: visits.find(each => isNewest && each.id === visitId),
      };
    });
  for (const visit of visits.filter(({id, createdAt}) => !newestOf(id) && createdAt >= from)) {
    const {id, createdAt} = visit;
    const index = items.findIndex(item => item.createdAt < createdAt);
    items.splice(index < 0 ? items.length : index, 0, {id, createdAt, visit});
  }
  return items;
};

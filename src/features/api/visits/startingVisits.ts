import type {ListedVisit} from '../../../../contract/schemas/visits';

const starting = new Map<string, ListedVisit>();

/** Lets a new visit's screen be drawn while its write is still on the way to the disk. */
export const showWhileSaving = (visit: ListedVisit, saving: Promise<unknown>) => {
  starting.set(visit.id, visit);
  return saving.finally(() => starting.delete(visit.id));
};

export const listStartingVisits = () => [...starting.values()];

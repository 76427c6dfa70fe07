import type {ListedVisit} from '../../../../contract/schemas/visits';

const starting = new Map<string, ListedVisit>();
let prepared: ListedVisit | undefined;

/** Lets a new visit's screen be drawn while its write is still on the way to the disk. */
export const showWhileSaving = (visit: ListedVisit, saving: Promise<unknown>) => {
  starting.set(visit.id, visit);
  return saving.finally(() => starting.delete(visit.id));
};

/** Lets the next patient's screen be drawn before they are called. Nothing is saved or sent. */
export const prepareVisit = (visit: ListedVisit) => {
  prepared = {...visit, id: prepared?.patientId === visit.patientId ? prepared.id : visit.id};
  return prepared;
};

/** The ID that was prepared for this patient. It is given out only once. */
export const takePreparedId = (patientId: string) => {
  const id = prepared?.patientId === patientId ? prepared.id : undefined;
  prepared = undefined;
  return id;
};

export const isPrepared = (visitId: string) => prepared?.id === visitId;

export const findStartingVisit = (id: string) => (isPrepared(id) ? prepared : starting.get(id));

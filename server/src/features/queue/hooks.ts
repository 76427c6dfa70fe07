import {defineHook} from '../../shared/work/hook';
import type {Work} from '../../shared/work/work';
import type {EntryRow} from './entries';

export type StatusChange = {
  entries: Pick<EntryRow, 'clinicId' | 'patientId' | 'doctorId' | 'date' | 'status'>[];
  /** Left out for a new entry. */
  before?: EntryRow['status'];
};

/** Runs with the queue locked, once the entries are saved. */
export const entryStatusChanged = defineHook<Work, StatusChange>();

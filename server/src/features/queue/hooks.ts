import type {WaitEntry} from '../../../../contract/schemas/queue';
import type {ClinicCall} from '../../shared/http/call';
import {defineHook} from '../../shared/work/hook';
import type {Work} from '../../shared/work/work';
import type {EntryVerb} from './announceEntry';
import type {EntryRow} from './entries';

export type StatusChange = {
  entries: Pick<EntryRow, 'clinicId' | 'patientId' | 'doctorId' | 'date' | 'status'>[];
  /** Left out for a new entry. */
  before?: EntryRow['status'];
};

/** Runs with the queue locked, once the entries are saved. */
export const entryStatusChanged = defineHook<Work, StatusChange>();

/** A user's own move. Unlike the status, its verb tells a removal from a transfer. */
export const entryMoved = defineHook<ClinicCall, {entry: EntryRow; verb: EntryVerb}>();

/** Runs at a clinic that has hours, once the patient is in the other doctor's queue. */
export const entryTransferred = defineHook<ClinicCall, {from: EntryRow; toId: string}>();

export type CheckedIn = {entry: WaitEntry; isNew: boolean; appointmentId?: string};

/** Runs with the doctor's queue locked, at a clinic that has hours. A listener may reorder the entry. */
export const checkedIn = defineHook<ClinicCall, CheckedIn>();

import type {Call} from '../http/call';
import {wasQueued} from '../time/readDoneAt';
import {type Audience, toSession} from './audiences';

/** What an event is about, for the events that come with every visit. */
export type Changed = {
  id: string;
  /** The only patient, or the doctor of the only queue, whose reads it makes stale. */
  concerns: string;
  /** The stream that need not hear of it. */
  except?: Audience;
};

/** A patient's own row has no `patientId`. */
export const ofPatient = ({id, patientId = id}: {id: string; patientId?: string}): Changed => ({
  id,
  concerns: patientId,
});

/** For a write that the app shows whole from its own send queue. */
export const exceptWriter = ({http, actor}: Call, changed: Changed): Changed =>
  wasQueued(http) ? {...changed, except: toSession(actor.sessionId)} : changed;

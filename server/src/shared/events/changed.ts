import type {Audience} from './audiences';

/** What an event is about, for the events that come with every visit. */
export type Changed = {
  id: string;
  /** The only patient, or the doctor of the only queue, whose reads it makes stale. */
  concerns?: string;
  /** The stream that need not hear of it. */
  except?: Audience;
  /** The same event is likely to follow at once, and then only that one is sent. */
  mayRepeat?: boolean;
};

/** A patient's own row has no `patientId`. */
export const ofPatient = ({id, patientId = id}: {id: string; patientId?: string}): Changed => ({
  id,
  concerns: patientId,
});

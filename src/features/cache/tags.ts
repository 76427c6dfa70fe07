/** One for each subject. `app/store/subjects.ts` does not compile until the subject is declared. */
export type TagType =
  | 'Appointment'
  | 'Audit'
  | 'Bill'
  | 'CashBook'
  | 'Centre'
  | 'Chart'
  | 'Clinic'
  | 'Danger'
  | 'DisplayLink'
  | 'Due'
  | 'FollowUp'
  | 'Group'
  | 'Habit'
  | 'Import'
  | 'LabTest'
  | 'LabValue'
  | 'Letter'
  | 'Medicine'
  | 'Member'
  | 'Merge'
  | 'Notice'
  | 'Order'
  | 'Paper'
  | 'Patient'
  | 'Prescription'
  | 'Queue'
  | 'Recall'
  | 'Report'
  | 'Session'
  | 'Summary'
  | 'Visit'
  | 'Vitals';

/** A bare type covers every read of a subject; with an ID, only those about one patient. */
export type Tag = TagType | {type: TagType; id: string};

/** The ID in the tag of a read that is not limited to one patient. */
const ANY_PATIENT = 'any';

/** The reads that a change to one patient's record makes stale. */
export const changeTags = (type: TagType, patientId: string): Tag[] => [
  {type, id: patientId},
  {type, id: ANY_PATIENT},
];

export const readTags = (type: TagType, patientId?: string | null): Tag[] => [
  {type, id: patientId ?? ANY_PATIENT},
];

/** A bare type's text is a prefix of the text of each tag that it covers. */
export const tagToText = (tag: Tag) =>
  typeof tag === 'string' ? `#${tag}:` : `#${tag.type}:${tag.id}`;

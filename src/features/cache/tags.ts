export const TAG_TYPES = [
  'Session',
  'Clinic',
  'Member',
  'Invite',
  'Patient',
  'PatientLink',
  'Merge',
  'Queue',
  'Visit',
  'Prescription',
  'Group',
  'Medicine',
  'Habit',
  'Centre',
  'Order',
  'Report',
  'FollowUp',
  'Notice',
  'DisplayLink',
  'Import',
  'Audit',
  'Summary',
] as const;

export type TagType = (typeof TAG_TYPES)[number];
export type Tag = TagType | {type: TagType; id: string};

const ANY_PATIENT = 'any';

/**
 * For `providesTags`. A read about one patient is refetched only when that patient's records
 * change; without a patient, it is refetched whenever any record of the type does.
 */
export const readTags = (type: TagType, patientId?: string | null): Tag[] => [
  {type, id: patientId ?? ANY_PATIENT},
];

/** What a change to one patient's record refreshes. A bare type refreshes every read of it. */
export const changeTags = (type: TagType, patientId: string): Tag[] => [
  {type, id: patientId},
  {type, id: ANY_PATIENT},
];

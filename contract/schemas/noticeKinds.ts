/** Each kind of notice, and what its `subjectId` names. */
export const NOTICE_SUBJECTS = {
  /** Two or fewer are ahead: `values.ahead` says how many. */
  twoAhead: 'waitEntry',
  yourTurn: 'waitEntry',
  turnMissed: 'waitEntry',
  backInQueue: 'waitEntry',
  tokenMoved: 'waitEntry',
  tokenRemoved: 'waitEntry',
  followUpSet: 'followUp',
  followUpMoved: 'followUp',
  followUpCancelled: 'followUp',
  followUpReminder: 'followUp',
  followUpReassigned: 'followUp',
  appointmentBooked: 'appointment',
  appointmentMoved: 'appointment',
  appointmentCancelled: 'appointment',
  appointmentReminder: 'appointment',
  visitsDisplaced: 'doctor',
  reportReady: 'report',
  reportUrgent: 'report',
  criticalValue: 'patient',
  reportWithdrawn: 'report',
  letterWithdrawn: 'letter',
  orderPlaced: 'order',
  orderCancelled: 'order',
  prescriptionSent: 'prescription',
  prescriptionCancelled: 'prescription',
  itemsNotSupplied: 'prescription',
  itemsSupplied: 'prescription',
  /** Any late warning, not only an allergy. */
  allergyAfterSending: 'prescription',
  handedOverUnchecked: 'prescription',
  smsFailed: 'patient',
  backupRestored: 'member',
} as const;

export type NoticeKind = keyof typeof NOTICE_SUBJECTS;

export const CRITICAL_NOTICES: NoticeKind[] = [
  'reportUrgent',
  'criticalValue',
  'reportWithdrawn',
  'backupRestored',
  'allergyAfterSending',
  'prescriptionCancelled',
  'handedOverUnchecked',
];

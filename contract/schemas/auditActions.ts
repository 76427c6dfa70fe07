import type {FOLLOW_UP_STATUSES} from './followUps';
import type {OrderStatus} from './orders';

/** Each of these records gets an entry of its own when it is read, refused or exported. */
const ITEMISED_SUBJECTS = ['prescription', 'report'] as const;

export const RECORD_SUBJECTS = [
  ...ITEMISED_SUBJECTS,
  'bill',
  'appointment',
  'chart',
  'followUp',
  'labValue',
  'letter',
  'order',
  'patient',
  'visit',
  'vitals',
] as const;

/** The subjects whose every read is logged. Unless it is itemised, a list gets one entry. */
export const READ_SUBJECTS = [...RECORD_SUBJECTS, 'recall'] as const;

export type RecordSubject = (typeof RECORD_SUBJECTS)[number];
export type ItemisedSubject = (typeof ITEMISED_SUBJECTS)[number];
export type ReadSubject = (typeof READ_SUBJECTS)[number];

export const isItemised = (subject?: string | null): subject is ItemisedSubject =>
  ITEMISED_SUBJECTS.some(each => each === subject);

/** `copied` is a fetch with no screen showing it, and `viewedOffline` a view of that copy. */
export type ReadVerb = 'viewed' | 'viewedOffline' | 'copied';

type Access = ReadVerb | 'refused' | 'exported' | 'exportedWithClinic';

export type AuditVerbs = {
  allergy: 'added' | 'removed' | 'reviewed';
  bill:
    | ReadVerb
    | 'created'
    | 'edited'
    | 'waived'
    | 'cancelled'
    | 'restored'
    | 'transferred'
    | 'linked'
    | 'paid'
    | 'refunded'
    | 'downloaded';
  cashBook: 'closed' | 'downloaded';
  appointment: ReadVerb | 'booked' | 'moved' | 'cancelled' | 'arrived' | 'missed' | 'restored';
  centre: 'linked' | 'unlinked' | 'codeMade';
  chart:
    | ReadVerb
    | 'conditionAdded'
    | 'conditionResolved'
    | 'conditionInError'
    | 'conditionReopened'
    | 'medicineAdded'
    | 'medicineStopped';
  clinic:
    'created' | 'edited' | 'restored' | 'exported' | 'two_step_required' | 'two_step_optional';
  display: 'created' | 'revoked';
  followUp: ReadVerb | (typeof FOLLOW_UP_STATUSES)[number];
  group: 'saved' | 'deleted';
  hours: 'set' | 'leaveAdded' | 'leaveRemoved';
  import: 'previewed' | 'started' | 'finished' | 'downloaded';
  invite: 'sent' | 'revoked';
  labValue: ReadVerb | 'recorded' | 'corrected' | 'removed' | 'withdrawn';
  letter: ReadVerb | 'signed' | 'withdrawn' | 'downloaded';
  medicine: 'created' | 'edited' | 'retired';
  member:
    | 'joined'
    | 'signed_in'
    | 'sign_in_failed'
    | 'signed_out'
    | 'sessions_ended'
    | 'renamed'
    | 'signature_changed'
    | 'deactivated'
    | 'reactivated'
    | 'admin_granted'
    | 'admin_removed'
    | 'password_changed'
    | 'two_step_set_up'
    | 'two_step_removed'
    | 'two_step_reset'
    | 'recovery_code_used'
    | 'phone_verified'
    | 'phone_removed';
  order: ReadVerb | OrderStatus | 'reopened';
  patient:
    | ReadVerb
    | 'searched'
    | 'registered'
    | 'edited'
    | 'deathRecorded'
    | 'deathUndone'
    | 'pregnancyRecorded'
    | 'pregnancyEnded'
    | 'breastfeedingRecorded'
    | 'breastfeedingEnded'
    | 'merged'
    | 'unmerged'
    | 'linked'
    | 'unlinked'
    | 'code_issued'
    | 'exported';
  prescription:
    | Access
    | 'downloaded'
    | 'drafted'
    | 'held'
    | 'discarded'
    | 'sent'
    | 'warningConfirmed'
    | 'dispensed'
    | 'cancelled'
    | 'supplyChanged'
    | 'reissued'
    | 'handedOverUnchecked'
    | 'warningRaised'
    | 'warningAcknowledged'
    // Logged up to release 1.1.0.
    | 'allergyFlagged';
  recall: ReadVerb;
  report: Access | 'opened' | 'seen' | 'uploaded' | 'attached' | 'withdrawn';
  visit: ReadVerb | 'started' | 'edited' | 'amended' | 'finished' | 'downloaded';
  vitals: ReadVerb | 'recorded' | 'corrected' | 'removed';
  waitEntry:
    | 'checkedIn'
    | 'arrived'
    | 'complaintChanged'
    | 'reordered'
    | 'transferred'
    | 'called'
    | 'sentBack'
    | 'finished'
    | 'missed'
    | 'removed'
    | 'restored'
    | 'closedOvernight';
};

/** Everything that the server may log. The app does not compile until it has words for each. */
export type AuditAction = {
  [Subject in keyof AuditVerbs]: `${Subject}.${AuditVerbs[Subject]}`;
}[keyof AuditVerbs];

export const ACTION_TYPES = [
  'changes',
  'views',
  'copies',
  'exports',
  'signIns',
  'refusals',
] as const;

export type ActionType = (typeof ACTION_TYPES)[number];

/** Any other verb is a change. */
export const VERBS_BY_TYPE: Record<
  Exclude<ActionType, 'changes'>,
  AuditVerbs[keyof AuditVerbs][]
> = {
  views: ['viewed', 'viewedOffline', 'searched', 'previewed', 'opened', 'seen'],
  copies: ['copied'],
  exports: ['exported', 'exportedWithClinic', 'downloaded'],
  signIns: ['signed_in', 'sign_in_failed', 'signed_out', 'sessions_ended'],
  refusals: ['refused'],
};

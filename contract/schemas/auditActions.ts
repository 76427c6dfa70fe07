import type {FOLLOW_UP_STATUSES} from './followUps';
import type {OrderStatus} from './orders';

type Access = 'viewed' | 'viewedOffline' | 'refused' | 'exported' | 'exportedWithClinic';

export type AuditVerbs = {
  allergy: 'added' | 'removed';
  centre: 'linked' | 'unlinked' | 'codeMade';
  clinic: 'created' | 'edited' | 'exported';
  display: 'created' | 'revoked';
  followUp: (typeof FOLLOW_UP_STATUSES)[number];
  group: 'saved' | 'deleted';
  import: 'previewed' | 'started' | 'finished' | 'downloaded';
  invite: 'sent' | 'revoked';
  medicine: 'created' | 'edited' | 'retired';
  member:
    | 'joined'
    | 'renamed'
    | 'deactivated'
    | 'reactivated'
    | 'admin_granted'
    | 'admin_removed'
    | 'password_changed'
    | 'phone_verified'
    | 'phone_removed';
  order: OrderStatus | 'reopened';
  patient:
    | 'registered'
    | 'edited'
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
  report: Access | 'opened' | 'seen' | 'uploaded' | 'attached' | 'withdrawn';
  vitals: 'recorded' | 'removed';
};

/** The subjects whose every read is logged. */
export type AuditedReadSubject = {
  [Subject in keyof AuditVerbs]: Access extends AuditVerbs[Subject] ? Subject : never;
}[keyof AuditVerbs];

/** Everything that the server may log. The app does not compile until it has words for each. */
export type AuditAction = {
  [Subject in keyof AuditVerbs]: `${Subject}.${AuditVerbs[Subject]}`;
}[keyof AuditVerbs];

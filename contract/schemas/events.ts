export const EVENT_TYPES = [
  'waitlist.changed',
  /** To a doctor: this patient has joined their queue, so a device can fetch the record with it. */
  'patient.queued',
  'report.resulted',
  'followup.changed',
  'appointment.changed',
  /** A day's appointments changed. The ID is its date, so that a device can refresh its saved copy. */
  'diary.changed',
  'prescription.changed',
  'order.changed',
  'observation.changed',
  'danger.changed',
  'patient.changed',
  'visit.changed',
  'chart.changed',
  'letter.changed',
  'bill.changed',
  /** A bill of an earlier day changed. */
  'due.changed',
  'cashbook.changed',
  'medicine.changed',
  'group.changed',
  'clinic.changed',
  'centre.changed',
  'account.changed',
  'notice.created',
  'notice.read',
  /** A patient's details, which their other records show too, were corrected. */
  'patient.edited',
  /** Something has been taken out of this patient's record, so saved copies of it are wrong. */
  'record.withdrawn',
  /** The member has lost access to something. The ID is their new cache version. */
  'cache.expired',
  /** The next event concerns only this patient, or this doctor's queue. Sent to those who ask. */
  'next.concerns',
] as const;

/** These concern every kind of a patient's records, and their ID is the patient's. */
export const RECORD_EVENTS = ['patient.edited', 'record.withdrawn'] as const;

export const HEARTBEAT_EVENT = 'heartbeat';
export const HEARTBEAT_MS = 15_000;

export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_TYPES = [
  'waitlist.changed',
  'report.resulted',
  'followup.changed',
  'prescription.changed',
  'order.changed',
  'patient.changed',
  'visit.changed',
  'medicine.changed',
  'group.changed',
  'clinic.changed',
  'centre.changed',
  'notice.created',
] as const;

export const HEARTBEAT_EVENT = 'heartbeat';
export const HEARTBEAT_MS = 15_000;

export type EventType = (typeof EVENT_TYPES)[number];

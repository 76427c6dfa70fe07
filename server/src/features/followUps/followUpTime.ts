import {sql} from 'drizzle-orm';

import {appointments} from '../appointments/tables';

/**
 * A follow-up's time, as `HH:MM`: that of the patient's appointment with its doctor on its day.
 * It is derived, so it does not matter which of the two was made first, or by whom.
 */
export const followUpTime = sql<string | null>`(
  select left(min(booked.time)::text, 5) from ${appointments} booked
  where booked.patient_id = follow_ups.patient_id and booked.date = follow_ups.due_date
    and booked.doctor_id = follow_ups.doctor_id and booked.status = 'booked')`;

import {sql} from 'drizzle-orm';

import {createReminderSweep} from '../notices/createReminderSweep';
import {followUpTime} from './followUpTime';
import {followUps} from './tables';

export const sendReminders = createReminderSweep({
  kind: 'followUpReminder',
  table: followUps,
  date: followUps.dueDate,
  isCovered: sql`${followUpTime} is not null`,
});

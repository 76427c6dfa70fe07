import {setTimeout as sleep} from 'node:timers/promises';
import {millisecondsInMinute} from 'date-fns/constants';

import {queueDates} from '../../server/src/features/queue/entries';
import {TEST_TIMEZONE} from './createClinic';

const LONGEST_FILE_MS = 3 * millisecondsInMinute;

const datesIn = ms => JSON.stringify(queueDates(TEST_TIMEZONE, new Date(Date.now() + ms)));

// Servers under test read the real clock, so no file starts just before midnight or the closing hour.
while (datesIn(0) !== datesIn(LONGEST_FILE_MS)) {
  await sleep(1000);
}

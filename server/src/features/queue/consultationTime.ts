import {type SQL, sql} from 'drizzle-orm';

import {MAX_CONSULT_MIN} from '../../../../contract/schemas/clinicSettings';
import {waitEntries} from './tables';

const {status, calledAt, closedAt} = waitEntries;

// `extract` would work in decimals, which are much slower.
export const minutes = (interval: SQL) => sql`date_part('epoch', ${interval}) / 60`;

export const consultationMinutes = minutes(sql`${closedAt} - ${calledAt}`);

/** Leaves out entries that were left open for hours. */
export const isTimedConsultation = sql`${status} = 'done' and ${closedAt} > ${calledAt}
  and ${closedAt} <= ${calledAt} + ${`${MAX_CONSULT_MIN} min`}::interval`;

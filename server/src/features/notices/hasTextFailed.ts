import {sql, type SQLWrapper} from 'drizzle-orm';

import {patientTexts} from './tables';

/** Whether the latest SMS about a record has not gone. */
export const hasTextFailed = (subjectId: SQLWrapper) => sql<boolean>`(
  select latest.status = 'failed' from ${patientTexts} latest
  where latest.subject_id = ${subjectId} order by latest.created_at desc limit 1) is true`;

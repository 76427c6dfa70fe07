import {subDays} from 'date-fns/subDays';
import {lt} from 'drizzle-orm';

import type {Sweep} from '../../shared/jobs/job';
import {notices, patientTexts} from './tables';

const RETENTION_DAYS = 90;

export const clearOldNotices: Sweep = async ({unscopedDb, clock}) => {
  const oldest = subDays(clock(), RETENTION_DAYS).toISOString();
  for (const table of [notices, patientTexts]) {
    await unscopedDb.delete(table).where(lt(table.createdAt, oldest));
  }
};

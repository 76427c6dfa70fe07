import {defineHook} from '../../shared/work/hook';
import type {Work} from '../../shared/work/work';
import type {patientTexts} from './tables';

/** A text has failed, or followed one that had. No screen shows any other change of status. */
export const textFailureChanged = defineHook<Work, typeof patientTexts.$inferSelect>();

import {defineHook} from '../../shared/work/hook';
import type {Work} from '../../shared/work/work';
import type {patientTexts} from './tables';

export const textStatusChanged = defineHook<Work, typeof patientTexts.$inferSelect>();

import type {TeamCall} from '../../shared/http/call';
import {defineHook} from '../../shared/work/hook';
import type {visits} from './tables';

/** Runs before any lock is taken, so that a listener can lock a queue. A refusal undoes its work. */
export const visitFinishing = defineHook<TeamCall, {visitId: string}>();

export const visitFinished = defineHook<TeamCall, typeof visits.$inferSelect>();

export const diagnosisChanged = defineHook<TeamCall, typeof visits.$inferSelect>();

import type {TeamRole} from '../../shared/access/actor';
import type {Call} from '../../shared/http/call';
import {defineHook} from '../../shared/work/hook';

/** Runs before any lock is taken, so that a listener can lock a queue. A refusal undoes its work. */
export const visitFinishing = defineHook<Call<TeamRole>, {visitId: string}>();

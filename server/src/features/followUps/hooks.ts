import type {TeamCall} from '../../shared/http/call';
import {defineHook} from '../../shared/work/hook';
import type {FollowUpRow} from './tables';

export type FollowUpChange = {before: FollowUpRow; after: FollowUpRow};

/** A follow-up that has a time was moved or closed, so its appointment must follow. */
export const timedFollowUpChanged = defineHook<TeamCall, FollowUpChange>();

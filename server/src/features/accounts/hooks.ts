import {defineHook} from '../../shared/work/hook';
import type {Work} from '../../shared/work/work';

/** A clinic invited a centre as new, and the admin of one that exists has accepted for theirs. */
export const centreRecognised = defineHook<Work, {invitedId: string; existingId: string}>();

import {defineHook} from '../../../shared/work/hook';
import type {Work} from '../../../shared/work/work';

export const leftClinic = defineHook<Work, {memberId: string; clinicId: string}>();

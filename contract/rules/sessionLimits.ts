import {millisecondsInDay, millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';

import type {Role} from '../schemas/accounts';

export const IDLE_LIMIT_MS = 30 * millisecondsInMinute;
export const CLINICAL_SESSION_MS = 16 * millisecondsInHour;
export const PATIENT_SESSION_MS = 30 * millisecondsInDay;
export const PHONE_CODE_MS = 10 * millisecondsInMinute;

export const timesOutWhenIdle = (role: Role | null | undefined) => role !== 'patient';

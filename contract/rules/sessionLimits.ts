import type {Role} from '../schemas/accounts';

const MINUTE_MS = 60_000;

export const IDLE_LIMIT_MS = 30 * MINUTE_MS;
export const CLINICAL_SESSION_MS = 16 * 60 * MINUTE_MS;
export const PATIENT_SESSION_MS = 30 * 24 * 60 * MINUTE_MS;

export const timesOutWhenIdle = (role: Role | null | undefined) => role !== 'patient';

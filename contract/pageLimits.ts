export const PAGE_LIMIT = 200;
export const PATIENTS_ON_DEVICE = 10_000;

export const MAX_READS_IN_BATCH = 16;

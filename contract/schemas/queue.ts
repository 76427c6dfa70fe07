export const WAIT_STATUSES = ['waiting', 'in_consultation', 'done', 'no_show', 'removed'] as const;

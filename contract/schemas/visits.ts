export const VISIT_STATUSES = ['open', 'done'] as const;

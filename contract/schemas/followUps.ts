export const FOLLOW_UP_STATUSES = ['scheduled', 'rescheduled', 'completed', 'cancelled'] as const;

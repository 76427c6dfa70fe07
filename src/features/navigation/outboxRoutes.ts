export type OutboxRoutes = {};

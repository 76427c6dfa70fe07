export type OutboxRoutes = {Outbox: undefined};

export type AccountsRoutes = {};

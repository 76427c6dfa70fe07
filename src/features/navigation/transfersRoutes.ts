export type TransfersRoutes = {};

export type CentresRoutes = {};

export type ConsultRoutes = {};

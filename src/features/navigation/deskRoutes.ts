export type DeskRoutes = {};

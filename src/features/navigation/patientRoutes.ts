export type PatientRoutes = {};

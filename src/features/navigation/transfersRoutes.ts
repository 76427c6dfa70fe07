export type TransfersRoutes = {AuditLog: undefined; Summary: undefined; Export: undefined};

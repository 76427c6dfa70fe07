// In a file of their own, so that they can be named without loading the schemas.
export const ROLES = ['doctor', 'staff', 'patient', 'centre'] as const;
export const TEAM = ['doctor', 'staff'] as const;

/** In a file of its own, so that a rule can name the team without loading the schemas. */
export const TEAM = ['doctor', 'staff'] as const;

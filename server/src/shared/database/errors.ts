import pg from 'pg';

export const EXCLUSION_VIOLATION = '23P01';

export const databaseErrorOf = (error: unknown): pg.DatabaseError | undefined => {
  if (error instanceof pg.DatabaseError) {
    return error;
  }
  return error instanceof Error ? databaseErrorOf(error.cause) : undefined;
};

import pg from 'pg';

export const EXCLUSION_VIOLATION = '23P01';
export const DEADLOCK = '40P01';
const LOCK_TIMEOUT = '55P03';
const STATEMENT_TIMEOUT = '57014';

export const databaseErrorOf = (error: unknown): pg.DatabaseError | undefined => {
  if (error instanceof pg.DatabaseError) {
    return error;
  }
  return error instanceof Error ? databaseErrorOf(error.cause) : undefined;
};

export class DatabaseUnreachable extends Error {
  constructor(cause: unknown) {
    super('No working connection to PostgreSQL', {cause});
  }
}

/** Whether the same work may well succeed in a moment. */
export const isTransient = (error: unknown): boolean => {
  if (error instanceof pg.DatabaseError) {
    return [DEADLOCK, LOCK_TIMEOUT, STATEMENT_TIMEOUT].includes(error.code ?? '');
  }
  return (
    error instanceof DatabaseUnreachable || (error instanceof Error && isTransient(error.cause))
  );
};

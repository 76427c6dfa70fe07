type Described = {type: string; code?: unknown; frames?: string[]; cause?: Described};

/** Messages quote queries, addresses and typed text, so a log gets only the type and the stack. */
export const describeError = (error: unknown): Described => {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
};

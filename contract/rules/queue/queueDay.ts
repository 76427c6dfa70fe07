const MINUTE_MS = 60_000;

export const QUEUE_CLOSING_HOUR = 4;

/** The earliest date whose entries still stand: yesterday until 04:00 clinic time, then today. */
export const oldestOpenDate = (now: Date, utcOffsetMin: number) =>
  new Date(now.getTime() + (utcOffsetMin - QUEUE_CLOSING_HOUR * 60) * MINUTE_MS)
    .toISOString()
    .slice(0, 10);

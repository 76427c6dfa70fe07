// Written by `npm run reply-version`.

/** A hash of the reads' reply schemas. The app discards replies that it saved under another. */
export const REPLY_VERSION = '3ad4ccc3';

/** On every reply to a member. When its value changes, their device deletes every saved copy. */
export const CACHE_VERSION_HEADER = 'x-cache-version';

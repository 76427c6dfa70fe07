/** Starts the ID of each submit button, so that the browser's entry can find it. */
export const SUBMIT_ID_PREFIX = 'submit';

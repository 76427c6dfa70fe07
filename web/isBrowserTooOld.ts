/** Whether `public/checkBrowser.js` has shown its message. */
export const isBrowserTooOld = () => document.getElementById('too-old') !== null;

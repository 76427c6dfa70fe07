import {isBrowserTooOld} from '../isBrowserTooOld';

const register = async () => {
  if (isBrowserTooOld()) {
    return;
  }
  if (navigator.serviceWorker.controller) {
    navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  }
  const {waiting} = await navigator.serviceWorker.register('/app/serviceWorker.js');
  // A release fetched on an earlier visit takes over now, before anything has been typed.
  waiting?.postMessage('takeOverIfAlone');
};

window.addEventListener('load', () =>
  register().catch(error =>
    console.warn('Turnwell will not start offline in this browser.', error),
  ),
);

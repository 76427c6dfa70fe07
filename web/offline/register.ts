const register = async () => {
  const {waiting} = await navigator.serviceWorker.register('/app/serviceWorker.js');
  // A release fetched on an earlier visit takes over now, before anything has been typed.
  if (waiting) {
    navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    waiting.postMessage('takeOverIfAlone');
  }
};

window.addEventListener('load', () =>
  register().catch(error =>
    console.warn('Turnwell will not start offline in this browser.', error),
  ),
);

export {};

/** The names of everything that the app has saved in this browser. */
export const listSaved = page =>
  page.evaluate(
    () =>
      new Promise(resolve =>
        indexedDB.open('turnwell').addEventListener('success', ({target}) => {
          const keys = target.result.transaction('entries').objectStore('entries').getAllKeys();
          keys.addEventListener('success', () => resolve(keys.result));
        }),
      ),
  );

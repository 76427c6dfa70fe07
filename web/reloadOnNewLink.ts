/** Two links can differ only in their fragments, and a browser then loads nothing by itself. */
export const reloadOnNewLink = () =>
  window.addEventListener('hashchange', ({newURL}) => {
    window.history.replaceState(null, '', newURL);
    window.location.reload();
  });

// Proxies log the address of a request, so the app keeps secrets and typed text out of it.

/** Takes query parameters, encoded as in an address. */
export const SEARCH_HEADER = 'x-search';
/** The query parameters that someone types. */
export const SEARCH_FIELDS = ['q', 'condition', 'medicine'];

/** Stands in a path for a link's key, which then comes as the bearer token. */
export const KEY_IN_HEADER = '-';

/** The start of a token link's or a display's path. */
export const LINK_PAGE = /^\/app\/(t|display)\//;

/** Moves a page's secret into the fragment, which a browser never sends. */
export const hideLinkSecret = (link: string) =>
  link.replace(/\/app\/(t|display)\//, '$&#/').replace(/[?&]token=/, '#token=');

/** The reverse. Any other fragment is dropped. */
export const revealLinkSecret = (link: string) => {
  const [page = '', fragment = ''] = link.split('#');
  if (/\/(t|display)\/$/.test(page) && fragment.startsWith('/')) {
    return page + fragment.slice(1);
  }
  if (/\/(invite|reset)(\?|$)/.test(page) && fragment.startsWith('token=')) {
    return `${page}${page.includes('?') ? '&' : '?'}${fragment}`;
  }
  return page;
};

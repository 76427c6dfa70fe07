import {KEY_IN_HEADER, SEARCH_FIELDS, SEARCH_HEADER} from '../../../contract/privateAddresses';

/** Takes the key out of the path of a token link's or display's read, to send as its token. */
export const moveLinkKey = (path: string): {path: string; token?: string} => {
  const [, kind, token, rest] = /^\/(tokens|displays)\/([^/]+)(.*)/.exec(path) ?? [];
  return token ? {path: `/${kind}/${KEY_IN_HEADER}${rest}`, token} : {path};
};

export const moveSearchText = (params: Record<string, unknown> = {}) => {
  const fields = Object.entries(params);
  const typed = fields.filter(([name, value]) => SEARCH_FIELDS.includes(name) && value);
  const search = new URLSearchParams(
    Object.fromEntries(typed) as Record<string, string>,
  ).toString();
  return {
    params: Object.fromEntries(fields.filter(([name]) => !SEARCH_FIELDS.includes(name))),
    // A browser's cache would make searches that share an address wait for each other.
    headers: search ? {[SEARCH_HEADER]: search, 'Cache-Control': 'no-cache'} : {},
  };
};

import {KEY_IN_HEADER, SEARCH_HEADER} from '../../../../contract/privateAddresses';
import type {Http} from './call';

// Each includes what the app sends in headers to keep it out of the address.

export const readParams = ({req}: Http) => {
  const params: Record<string, string> = req.param();
  return params.key === KEY_IN_HEADER
    ? {...params, key: req.header('authorization')?.replace(/^Bearer /, '')}
    : params;
};

export const readQuery = ({req, env}: Http) => {
  const search = env.incoming.headers[SEARCH_HEADER];
  return search
    ? {...req.query(), ...Object.fromEntries(new URLSearchParams(String(search)))}
    : req.query();
};

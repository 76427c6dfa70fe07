import {expect, test} from 'vitest';

import {ENDPOINTS} from '../../contract/endpoints/endpoints';
import {hideLinkSecret, revealLinkSecret, SEARCH_FIELDS} from '../../contract/privateAddresses';

test.each(['t/SECRET', 'display/SECRET', 'reset?token=SECRET', 'invite?role=staff&token=SECRET'])(
  '%s is hidden from the server, and opens in either form',
  page => {
    const link = `https://clinic.example.com/app/${page}`;
    expect(hideLinkSecret(link).split('#')[0]).not.toContain('SECRET');
    expect([hideLinkSecret(link), link].map(revealLinkSecret)).toEqual([link, link]);
  },
);

test('every query parameter that takes free text is sent in a header', () => {
  const free = Object.values(ENDPOINTS)
    .flatMap(({query}) => Object.entries(query?.shape ?? {}))
    .filter(
      ([name, schema]) =>
        !['cursor', 'since'].includes(name) && schema.safeParse('Asha Rao').success,
    )
    .map(([name]) => name);
  expect(new Set(free)).toEqual(new Set(SEARCH_FIELDS));
});

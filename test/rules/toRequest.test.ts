import {expect, test} from 'vitest';

import {toRequest} from '../../src/features/http/request';

test('a path parameter stays one segment, and the other fields become the query or body', () => {
  expect(toRequest('GET /patients/:id', {id: '../audit?x', q: 'a'})).toEqual({
    method: 'GET',
    path: '/patients/..%2Faudit%3Fx',
    params: {q: 'a'},
  });
  expect(toRequest('PATCH /orders/:id', {id: 'a', status: 'received'})).toEqual({
    method: 'PATCH',
    path: '/orders/a',
    body: {status: 'received'},
  });
  expect(toRequest('POST /visits', {id: 'a'}).body).toEqual({id: 'a'});
  expect(toRequest('POST /orders/:id/report', {id: 'a', $body: {id: 'b'}})).toMatchObject({
    path: '/orders/a/report',
    body: {id: 'b'},
  });
});

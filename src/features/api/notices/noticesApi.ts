import type {Notice} from '../../../../contract/schemas/notices';
import {toRequest} from '../../http/request';
import {definePending} from '../../outbox/definePending';
import {defineWrite} from '../../outbox/defineWrite';
import {defineSubject} from '../../subjects/defineSubject';

/** Without `ids`, every notice. */
export const readNotices = defineWrite('readNotices', (input: {ids?: string[]}) => ({
  ...toRequest('POST /notices/read', input),
  refreshes: ['Notice'],
}));

export const noticesApi = defineSubject({
  tag: 'Notice',
  events: ['notice.created', 'centre.changed'],
  revokedBy: {centre: 'centre.changed'},
  polling: 'fast',
  reads: ({pagedRead}) => ({notices: pagedRead('GET /notices')}),
  offline: null,
  pending: definePending<Notice>(({transform}) => [
    transform(readNotices, (notices, {input: {ids}, queuedAt}) =>
      notices.map(notice =>
        notice.readAt || ids?.includes(notice.id) === false
          ? notice
          : {...notice, readAt: queuedAt},
      ),
    ),
  ]),
});

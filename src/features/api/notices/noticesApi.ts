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
  events: ['notice.created', 'centre.changed', 'notice.read'],
  polling: 'fast',
  reads: ({pagedRead}) => ({notices: pagedRead('GET /notices')}),
  offline: null,
  pending: definePending<Notice>(({update}) => [
    update(
      readNotices,
      ({input, queuedAt}, {id, readAt}) =>
        !readAt && (input.ids?.includes(id) ?? true) && {readAt: queuedAt},
    ),
  ]),
});

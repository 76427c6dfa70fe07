import type {Closing} from '../../../../contract/schemas/cashBook';
import {toRequest} from '../../http/request';
import {definePending} from '../../outbox/definePending';
import {defineWrite} from '../../outbox/defineWrite';
import {defineSubject} from '../../subjects/defineSubject';

type NewClosing = Omit<Closing, 'difference' | 'closedAt'>;

export const closeDay = defineWrite('closeDay', ({id, date, counted, note}: NewClosing) => ({
  ...toRequest('POST /cashbook/closings', {id, date, counted, note}),
  refreshes: ['CashBook'],
  title: {key: 'bills:writes.closeDay'},
}));

export const cashBookApi = defineSubject({
  tag: 'CashBook',
  events: ['cashbook.changed'],
  polling: 'fast',
  reads: ({read}) => ({cashBook: read('GET /cashbook', {tags: ['CashBook', 'Bill']})}),
  // Today's figures can be worked out from today's bills, which are kept.
  offline: null,
  pending: definePending<Closing>(({transform}) => [
    transform(closeDay, (closings, {input, reply, queuedAt: closedAt}) =>
      closings.some(({id}) => id === input.id)
        ? closings
        : [
            ...closings,
            reply ?? {
              ...input,
              difference: input.counted - input.expected,
              closedAt,
              isUnsent: true,
            },
          ],
    ),
  ]),
});

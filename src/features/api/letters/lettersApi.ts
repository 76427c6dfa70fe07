import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import type {Letter} from '../../../../contract/schemas/letters';
import {definePending} from '../../outbox/definePending';
import type {RootState} from '../../redux/storeTypes';
import {defineSubject} from '../../subjects/defineSubject';
import {prefetch} from '../../subjects/offlineRead';
import {visitsApi} from '../visits/visitsApi';
import {signLetter, withdrawLetter} from './letterWrites';

/** Few patients have a letter, so the list is fetched only if one of their visits says so. */
export const selectHasLetters = (state: RootState, patientId: string) =>
  visitsApi.endpoints.patientVisits
    .select({patientId})(state)
    .data?.pages.some(({items}) => items.some(visit => visit.hasLetters)) ?? false;

export const lettersApi = defineSubject({
  tag: 'Letter',
  events: ['letter.changed', ...RECORD_EVENTS],
  polling: 'slow',
  reads: ({read, pagedRead}) => ({
    letters: pagedRead('GET /letters'),
    letter: read('GET /letters/:id'),
  }),
  offline: ({letters}, patientIds, state) => ({
    doctor: patientIds
      .filter(patientId => selectHasLetters(state, patientId))
      .map(patientId => prefetch(letters, {patientId})),
  }),
  pending: definePending<Letter>(({add, update, evenIfFailed}) => [
    evenIfFailed(add(signLetter, ({input, reply}) => [reply ?? input])),
    update(withdrawLetter, ({input}, {id}) => id === input.id && {withdrawal: input.withdrawal}),
  ]),
});

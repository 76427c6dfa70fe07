import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import type {Letter} from '../../../../contract/schemas/letters';
import {definePending} from '../../outbox/definePending';
import type {AppThunk, RootState} from '../../redux/storeTypes';
import {defineSubject} from '../../subjects/defineSubject';
import {onlyIf, prefetch} from '../../subjects/offlineRead';
import {saveRead} from '../../subjects/saveRead';
import {visitsApi} from '../visits/visitsApi';
import {signLetter, withdrawLetter} from './letterWrites';

const hasLetters = (page?: {items: {hasLetters?: boolean}[]}) =>
  page?.items.some(visit => visit.hasLetters) ?? false;

/** Few patients have a letter, so the list is fetched only if one of their visits says so. */
export const selectHasLetters = (state: RootState, patientId: string) =>
  visitsApi.endpoints.patientVisits.select({patientId})(state).data?.pages.some(hasLetters) ??
  false;

const readHasLetters =
  (patientId: string): AppThunk<Promise<boolean>> =>
  async dispatch =>
    hasLetters(await dispatch(saveRead(visitsApi.endpoints.patientVisits, {patientId})));

export const lettersApi = defineSubject({
  tag: 'Letter',
  events: ['letter.changed', ...RECORD_EVENTS],
  polling: 'slow',
  reads: ({read, pagedRead}) => ({
    letters: pagedRead('GET /letters'),
    letter: read('GET /letters/:id'),
  }),
  offline: ({letters}, patientIds) => ({
    doctor: patientIds.map((patientId, position) =>
      onlyIf(readHasLetters(patientId), prefetch(letters, {patientId}, position)),
    ),
  }),
  pending: definePending<Letter>(({add, update, evenIfFailed}) => [
    evenIfFailed(add(signLetter, ({input, reply}) => [reply ?? input])),
    update(withdrawLetter, ({input}, {id}) => id === input.id && {withdrawal: input.withdrawal}),
  ]),
});

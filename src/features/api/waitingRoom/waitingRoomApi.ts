import {defineSubject} from '../../subjects/defineSubject';

export const waitingRoomApi = defineSubject({
  tag: 'DisplayLink',
  events: ['clinic.changed'],
  polling: 'slow',
  reads: ({read}) => ({
    waitingRoom: read('GET /lobby', {tags: ['Queue']}),
    displayLinks: read('GET /display-links'),
  }),
  offline: null,
  pending: null,
});

export const {useWaitingRoomQuery, useDisplayLinksQuery} = waitingRoomApi;

import {defineSubject} from '../../subjects/defineSubject';

export const waitingRoomApi = defineSubject({
  tag: 'DisplayLink',
  events: ['clinic.changed'],
  polling: 'slow',
  reads: ({read}) => ({
    waitingRoom: read('GET /lobby', {tags: ['Queue']}),
    tokenPage: read('GET /tokens/:key', {isPublic: true}),
    display: read('GET /displays/:key', {isPublic: true}),
    displayLinks: read('GET /display-links'),
  }),
  offline: null,
  pending: null,
});

export const {useWaitingRoomQuery, useTokenPageQuery, useDisplayQuery, useDisplayLinksQuery} =
  waitingRoomApi;

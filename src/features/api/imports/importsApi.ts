import {defineSubject} from '../../subjects/defineSubject';

export const importsApi = defineSubject({
  tag: 'Import',
  events: [],
  polling: 'slow',
  reads: ({read}) => ({import: read('GET /imports/:id', {isSaved: false})}),
  offline: null,
  pending: null,
});

export const {useImportQuery} = importsApi;

import {setTimeout as pause} from 'node:timers/promises';

import {uploadForm} from '../../dev/uploadForm';

/** Uploads a list, and gives whatever the server answers. */
export const postImport = (person, kind, content, choices = {}) =>
  person.call('POST', `/imports/${kind}`, {
    body: uploadForm(content, 'list', {
      ...choices,
      ...(choices.columns && {columns: choices.columns.join()}),
    }),
  });

export const waitForImport = async (person, started) => {
  let latest = started;
  while (latest.status === 'running') {
    await pause(50);
    latest = await person.get(`/imports/${latest.id}`);
  }
  return latest;
};

/** Imports a list to its end, and gives the result or the refusal. */
export const importFile = async (person, kind, content, choices) =>
  waitForImport(person, (await postImport(person, kind, content, choices)).body);

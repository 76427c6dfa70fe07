import {setTimeout as pause} from 'node:timers/promises';

/** Uploads a list, and gives whatever the server answers. */
export const postImport = (person, kind, content, choices = {}) => {
  const body = new FormData();
  Object.entries(choices).forEach(([name, value]) => body.append(name, String(value)));
  body.append('file', new Blob([content]), 'list');
  return person.call('POST', `/imports/${kind}`, {body});
};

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

import {expect, test} from 'vitest';

import {addCase, fillClinic} from '../../support/fillClinic';
import {readPdf} from '../../support/readPdf';
import {serverForFile} from '../../support/serverForFile';

const TRICKY = '=1+1 <b>"O\'Neil"</b> #x\r\nBcc: a@b.c';
const ON_ONE_LINE = TRICKY.replace('\r\n', ' ');

const server = await serverForFile();
const clinic = await server.createClinic({name: TRICKY});
const ids = await fillClinic(clinic, await addCase(clinic, TRICKY));

test('markup, quotes and line breaks stay text in mail', async () => {
  await clinic.desk.post('/invites', {email: 'new@example.com', role: 'staff'});
  const [{html, text}] = await server.messagesTo('new@example.com');
  expect(html).toContain('&lt;b&gt;');
  expect(html).not.toContain('<b>"');
  expect(text).toContain('<b>"O\'Neil"</b>');
});

test('and in SMS', async () => {
  const texts = (await server.messagesTo('+919822054321')).map(({text}) => text).join('\n');
  expect(texts).toContain(`${ON_ONE_LINE} (patient P-000001): Your follow-up`);
  expect(texts).toContain(`${ON_ONE_LINE} (patient P-000001): Your appointment`);
});

test('and in the PDF', async () => {
  const [page] = await readPdf(
    (await clinic.desk.call('GET', `/prescriptions/${ids.prescription}/pdf`)).bytes,
  );
  expect(page.text).toContain(`${ON_ONE_LINE} Rao`);
});

test("and in a file's name", async () => {
  const [{fileUrl}] = (await clinic.desk.get('/reports')).items;
  const {headers} = await clinic.desk.call('GET', fileUrl);
  expect(headers.get('content-disposition')).toMatch(
    /^attachment; filename\*=UTF-8''[\w%.-]+\.png$/,
  );
  expect(headers.has('bcc')).toBe(false);
});

import {randomBytes, randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';

import {MAX_REPORT_BYTES} from '../../../contract/schemas/reports';
import {fileChunks} from '../../../server/src/shared/files/tables';
import {REPORT_PDF, startOrdering, upload} from '../../support/ordering';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();
const {lab, doctor, order} = await startOrdering(await server.createClinic());

const join = (...parts) => Buffer.concat(parts.map(part => Buffer.from(part)));
const pdfOfSize = size => join('%PDF-1.4\n', randomBytes(size - 16), '\n%%EOF\n');
const noise = () =>
  sharp(randomBytes(300 * 200 * 3), {raw: {width: 300, height: 200, channels: 3}});
const cutOff = bytes => bytes.subarray(0, Math.floor(bytes.length * 0.9));
const LOCATED = {IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '18/1 31/1 0/1'}};
const JPEG = await noise().jpeg().toBuffer();
const PNG = await noise().png().toBuffer();
const HEIC = join([0, 0, 0, 24], 'ftypheic', [0, 0, 0, 0], 'mif1heic', randomBytes(500));
const HUGE = await sharp({create: {width: 8000, height: 6500, channels: 3, background: 'white'}})
  .jpeg()
  .toBuffer();

const store = async file => {
  const {status, body: report} = await upload(lab, (await order()).id, file);
  expect(status).toBe(201);
  expect((await doctor.get(`/orders/${report.orderId}`)).status).toBe('resulted');
  return {report, ...(await doctor.call('get', report.fileUrl))};
};

describe('a good file', () => {
  test.each([
    ['at the limit', pdfOfSize(MAX_REPORT_BYTES), 'big.pdf', 'application/pdf'],
    [
      'with bytes around the PDF',
      join('\r\nscanner 4\n', REPORT_PDF, Buffer.alloc(3000)),
      'a.pdf',
      'application/pdf',
    ],
    ['named SCAN.JPG', JPEG, 'SCAN.JPG', 'image/jpeg'],
    ['whose name says another type', PNG, 'scan.pdf', 'image/png'],
  ])('%s comes back byte for byte', async (_case, bytes, name, type) => {
    const file = await store({bytes, name});
    expect(file.bytes.equals(bytes)).toBe(true);
    expect(file.headers.get('content-type')).toBe(type);
    expect(file.headers.get('cache-control')).toBe('no-store');
  });

  test.each(['jpeg', 'png'])(
    'a %s photo loses its location and is turned upright',
    async format => {
      const bytes = await noise()
        .withExif(LOCATED)
        .withMetadata({orientation: 6})
        .toFormat(format)
        .toBuffer();
      expect((await sharp(bytes).metadata()).exif).toBeDefined();
      const stored = await sharp((await store({bytes})).bytes).metadata();
      expect(stored).toMatchObject({format, width: 200, height: 300});
      expect(stored.exif).toBeUndefined();
    },
  );

  test.each([
    ['../../x"; <b>.exe', 'x-22-b.pdf'],
    ['रक्त जाँच.PDF', 'रक्त-जाँच.pdf'],
    ['...', 'report.pdf'],
  ])('named %s is kept as %s', async (name, kept) => {
    const {report, headers} = await store({name});
    expect(report.fileName).toBe(kept);
    expect(headers.get('content-disposition')).toContain(encodeURIComponent(kept));
  });

  test('from a large camera is kept at about 12 megapixels', async () => {
    const bytes = await sharp({
      create: {width: 6000, height: 4500, channels: 3, background: 'white'},
    })
      .withMetadata({orientation: 8})
      .jpeg()
      .toBuffer();
    const {width, height} = await sharp((await store({bytes})).bytes).metadata();
    expect(width).toBeCloseTo(3072, -1);
    expect(height).toBeCloseTo(4096, -1);
  });

  test('sent twice under one key makes one report', async () => {
    const {id} = await order();
    const headers = {'idempotency-key': randomUUID()};
    const first = await upload(lab, id, {headers});
    expect((await upload(lab, id, {headers})).body).toEqual(first.body);
    expect((await lab.get(`/reports?orderId=${id}`)).items).toHaveLength(1);
  });
});

test.each([
  ['a byte over the limit', {bytes: pdfOfSize(MAX_REPORT_BYTES + 1)}, 413, '20 MB'],
  ['an empty file', {bytes: Buffer.alloc(0)}, 400, 'empty'],
  ['a cut-off PDF', {bytes: cutOff(REPORT_PDF)}, 400, 'cut off'],
  [
    'a PDF cut off in a later revision',
    {bytes: join(REPORT_PDF, '7 0 obj\n<< /Le')},
    400,
    'cut off',
  ],
  ['a cut-off JPEG', {bytes: cutOff(JPEG)}, 400, 'cut off'],
  [
    'a cut-off photo',
    {bytes: cutOff(await noise().withExif(LOCATED).jpeg().toBuffer())},
    400,
    'cut off',
  ],
  ['a cut-off PNG', {bytes: cutOff(PNG)}, 400, 'cut off'],
  ['HEIC named .jpg', {bytes: HEIC, name: 'photo.jpg'}, 415, 'PDF, JPEG or PNG'],
  [
    'an archive that holds a PDF',
    {bytes: join('PK\x03\x04', Buffer.alloc(26), REPORT_PDF)},
    415,
    'PDF, JPEG or PNG',
  ],
  ['too many pixels', {bytes: HUGE}, 413, '51 megapixels'],
  ['a blank summary', {summary: ' '}, 400, 'Fill this in'],
  ["another patient's code", {patientCode: 'P-999999'}, 409, 'another patient'],
])('%s is refused with its cause, and changes nothing', async (_case, file, status, cause) => {
  const {id} = await order();
  const chunksBefore = await server.db.$count(fileChunks);
  const reply = await upload(lab, id, file);
  expect([reply.status, reply.body.message]).toEqual([status, expect.stringContaining(cause)]);
  expect((await lab.get(`/orders/${id}`)).status).toBe('ordered');
  expect(await server.db.$count(fileChunks)).toBe(chunksBefore);
});

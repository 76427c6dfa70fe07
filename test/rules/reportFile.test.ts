import {expect, test} from 'vitest';

import {detectReportFile} from '../../contract/rules/detectReportFile';

test.each([
  ['%PDF-1.4\n%%EOF\n', {type: 'application/pdf'}],
  ['%PDF-1.4\n%%EOF\n7 0 obj', {fault: 'file_damaged'}],
  ['%PDF-1.4\n1 0 obj', {fault: 'file_damaged'}],
])('padding after %j does not change what it is', (start, detected) => {
  expect(detectReportFile(Buffer.from(start.padEnd(100_000, '\0% ')))).toEqual(detected);
});

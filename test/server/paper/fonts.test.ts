import {readFileSync} from 'node:fs';
import * as fontkit from 'fontkit';
import {expect, test} from 'vitest';

import {REGULAR_FONTS} from '../../../server/src/features/paper/fonts';

const escape = code => `\\u{${code.toString(16)}}`;

test('the drawable ranges are those of the fonts (`npx vitest run fonts -u` updates them)', async () => {
  const drawable = new Set(
    REGULAR_FONTS.flatMap(file => fontkit.create(readFileSync(file)).characterSet),
  );
  const codes = [...drawable].sort((a, b) => a - b);
  const ends = codes.filter(code => !drawable.has(code + 1));
  const ranges = codes
    .filter(code => !drawable.has(code - 1))
    .map((start, index) => `${escape(start)}-${escape(ends[index])}\n`);

  await expect(ranges.join('')).toMatchFileSnapshot('../../../server/templates/drawable.txt');
});

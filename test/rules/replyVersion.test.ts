import {createHash} from 'node:crypto';
import {expect, test} from 'vitest';
import * as z from 'zod';

import {ENDPOINTS} from '../../contract/endpoints/endpoints';

const sourceOf = version => `// Written by \`npm run reply-version\`.

/** A hash of the reads' reply schemas. The app discards replies that it saved under another. */
export const REPLY_VERSION = '${version}';
`;

test('the reply version matches the reply schemas (`npm run reply-version` updates it)', async () => {
  const replies = Object.keys(ENDPOINTS)
    .filter(name => name.startsWith('GET ') && typeof ENDPOINTS[name].reply === 'object')
    .sort()
    .map(name => [name, z.toJSONSchema(ENDPOINTS[name].reply)]);
  const version = createHash('sha256').update(JSON.stringify(replies)).digest('hex').slice(0, 8);

  await expect(sourceOf(version)).toMatchFileSnapshot('../../contract/replyVersion.ts');
});

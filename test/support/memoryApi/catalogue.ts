import {execFileSync} from 'node:child_process';

import {proposeItem} from '../../../contract/rules/prescribing/proposeItem';

// The server's reader is an ES module, which Jest cannot load, so it runs in a process of its own.
export const {knowledge, medicines} = JSON.parse(
  execFileSync(process.execPath, ['--import', 'tsx', 'test/support/memoryApi/printCatalogue.ts'], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  }),
);

/** A prescription item with the catalogue's default directions. */
export const itemNamed = name =>
  proposeItem(
    medicines.find(each => each.name === name),
    [],
  ).item;

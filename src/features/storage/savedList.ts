import {v4 as newId} from 'uuid';

import type {ReadCache} from './readCache';

/** Small enough to decrypt between two keystrokes, and for any phone's limit on one entry. */
const CHUNK_ROWS = 200;
const MAX_EXTRA_CHUNKS = 100;

export type Row = {id: string};

export type DeviceList<Item> = {
  items: readonly Item[];
  byId: ReadonlyMap<string, Item>;
  /** Where the next fetch of changes starts. */
  since: string | number;
};

/** The chunks are a log: a row in a later one replaces the row with its ID. */
type Head = {since: string | number; chunks: string[]};

// Frozen, so that the store does not walk every row to freeze it.
export const toDeviceList = <Item>(byId: Map<string, Item>, since: Head['since']) =>
  Object.freeze<DeviceList<Item>>({items: [...byId.values()], byId, since});

export const readList = async <Item extends Row>(cache: ReadCache, name: string) => {
  const [head] = await cache.read<Head>([`${name}/head`]);
  const byId = new Map<string, Item>();
  for (const chunk of head?.chunks ?? []) {
    const [rows] = await cache.read<Item[]>([chunk]);
    if (!rows) {
      await cache.remove([`${name}/head`]);
      return undefined;
    }
    rows.forEach(row => byId.set(row.id, row));
  }
  return head && toDeviceList(byId, head.since);
};

/** Adds the changed rows where the disk is exactly that far behind; otherwise writes it all. */
export const saveList = async <Item extends Row>(
  cache: ReadCache,
  name: string,
  list: DeviceList<Item>,
  change?: {since: Head['since']; rows: readonly Item[]},
) => {
  const [head] = await cache.read<Head>([`${name}/head`]);
  if (head?.since === list.since) {
    return;
  }
  const canAppend =
    head &&
    head.since === change?.since &&
    head.chunks.length < list.items.length / CHUNK_ROWS + MAX_EXTRA_CHUNKS;
  const rows = canAppend ? change.rows : list.items;
  const chunks = canAppend ? [...head.chunks] : [];

  let isSaved = true;
  for (let start = 0; isSaved && start < rows.length; start += CHUNK_ROWS) {
    const chunk = `${name}/rows/${newId()}`;
    chunks.push(chunk);
    isSaved = await cache.write({[chunk]: rows.slice(start, start + CHUNK_ROWS)});
  }
  isSaved &&= await cache.write({[`${name}/head`]: {since: list.since, chunks} satisfies Head});

  if (!canAppend || !isSaved) {
    const inUse = new Set(isSaved ? chunks : head?.chunks);
    await cache.remove((await cache.list(`${name}/rows/`)).filter(chunk => !inUse.has(chunk)));
  }
};

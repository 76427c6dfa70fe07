import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Mutex} from 'async-mutex';

import {StorageError} from '../device/storage';
import type {Storage} from '../device/storage';

/** Android saves a row over 2 MB but cannot read it back. A character takes up to three bytes. */
const PART_LENGTH = 500_000;
const PART_MARK = '\u001f';
/** Older Androids bind at most 999 values to one statement. */
const KEYS_PER_CALL = 900;
const LOW_SURROGATE = /[\udc00-\udfff]/;

const inBatches = (keys: readonly string[]) =>
  Array.from({length: Math.ceil(keys.length / KEYS_PER_CALL)}, (_, index) =>
    keys.slice(index * KEYS_PER_CALL, (index + 1) * KEYS_PER_CALL),
  );

const partKey = (key: string, index: number) => `${key}${PART_MARK}${index}`;

/** A value's first row starts with the number of further rows that hold the rest of it. */
const toRows = ([key, value]: [string, string]) => {
  const parts = [];
  for (let start = 0, end = 0; start < value.length; start = end) {
    end = start + PART_LENGTH + (LOW_SURROGATE.test(value.charAt(start + PART_LENGTH)) ? 1 : 0);
    parts.push(value.slice(start, end));
  }
  const [first = '', ...rest] = parts;
  return [
    [key, `${rest.length}${PART_MARK}${first}`],
    ...rest.map((part, index) => [partKey(key, index), part]),
  ];
};

export const createPhoneStorage = (): Storage => {
  const database = createAsyncStorage('turnwell');
  const mutex = new Mutex();

  const runExclusive = <Result>(task: () => Promise<Result>) =>
    mutex.runExclusive(task).catch(error => {
      throw new StorageError(
        /disk is full|SQLITE_FULL|no space/i.test(String(error)) ? 'full' : 'damaged',
        error,
      );
    });

  const readRows = async (keys: readonly string[]) => {
    const batches = await Promise.all(inBatches(keys).map(batch => database.getMany(batch)));
    const rows = new Map(batches.flatMap(batch => Object.entries(batch)));
    return keys.map(key => rows.get(key) ?? null);
  };

  const removeRows = async (keys: readonly string[]) => {
    for (const batch of inBatches(keys)) {
      await database.removeMany(batch);
    }
  };

  const listParts = async (keys: readonly string[]) => {
    const owners = new Set(keys);
    const rowKeys = await database.getAllKeys();
    return rowKeys.filter(
      key => key.includes(PART_MARK) && owners.has(key.slice(0, key.indexOf(PART_MARK))),
    );
  };

  const joinParts = async (key: string, firstRow: string) => {
    const [header, count] = new RegExp(`^(\\d+)${PART_MARK}`).exec(firstRow) ?? [];
    const rest = await readRows(
      Array.from({length: Number(count)}, (_, index) => partKey(key, index)),
    );
    if (!header || rest.includes(null)) {
      throw new Error('Part of a saved value is missing');
    }
    return firstRow.slice(header.length) + rest.join('');
  };

  return {
    keys: prefix =>
      runExclusive(async () => {
        const rowKeys = await database.getAllKeys();
        return rowKeys.filter(key => key.startsWith(prefix) && !key.includes(PART_MARK)).sort();
      }),
    getMany: keys =>
      runExclusive(async () => {
        const firstRows = await readRows(keys);
        return Promise.all(
          keys.map((key, index) => {
            const firstRow = firstRows[index];
            return firstRow ? joinParts(key, firstRow) : null;
          }),
        );
      }),
    setMany: entries =>
      runExclusive(async () => {
        const rows: Record<string, string> = Object.fromEntries(
          Object.entries(entries).flatMap(toRows),
        );
        // Parts that a shorter value no longer needs are emptied in the same transaction.
        (await listParts(Object.keys(entries))).forEach(key => (rows[key] ??= ''));
        await database.setMany(rows);
      }),
    removeMany: keys => runExclusive(async () => removeRows([...keys, ...(await listParts(keys))])),
  };
};

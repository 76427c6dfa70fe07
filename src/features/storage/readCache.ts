import {REPLY_VERSION} from '../../../contract/replyVersion';
import {CACHE} from './memberFolders';
import {DAMAGED, type Vault} from './vault';

const WRITE_DELAY_MS = 100;

const rootOf = (cacheVersion: string | null) => `${CACHE}${REPLY_VERSION}/${cacheVersion}/`;

/** Saved copies of the server's data. A failure here is reported, and never fails a read. */
export const openReadCache = (
  vault: Vault,
  cacheVersion: string | null,
  onFault: (error: unknown) => void,
) => {
  let root = rootOf(cacheVersion);
  let unwritten: Record<string, unknown> = {};
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;
  const toNames = (names: readonly string[]) => names.map(name => root + name);

  /** Resolves with whether the values are on disk. */
  const write = async (values: Record<string, unknown>) => {
    if (isClosed) {
      return false;
    }
    try {
      const entries = Object.entries(values).map(([name, value]) => [root + name, value]);
      await vault.write(Object.fromEntries(entries));
      return true;
    } catch (error) {
      onFault(error);
      return false;
    }
  };

  const flush = () => {
    void write(unwritten);
    unwritten = {};
    timer = undefined;
  };

  return {
    write,
    /** Batches a burst of replies into one write, after they have rendered. */
    writeSoon: (name: string, value: unknown) => {
      unwritten[name] = value;
      timer ??= setTimeout(flush, WRITE_DELAY_MS);
    },
    /** A damaged value reads as missing, so it is fetched again. */
    read: async <Value>(names: readonly string[]) => {
      const readFrom = root;
      const values = await vault.read<Value>(toNames(names)).catch(() => []);
      return names.map((_name, index) => {
        const value = values[index];
        return value === DAMAGED || readFrom !== root ? undefined : value;
      });
    },
    list: async (prefix: string) =>
      (await vault.list(root + prefix).catch(() => [])).map(name => name.slice(root.length)),
    remove: (names: readonly string[]) => {
      names.forEach(name => delete unwritten[name]);
      return vault.remove(toNames(names)).catch(onFault);
    },
    /** From here on, nothing saved under an earlier version is read. */
    changeVersion: (version: string) => {
      root = rootOf(version);
      unwritten = {};
    },
    removeOtherVersions: () =>
      vault
        .list(CACHE)
        .then(names => names.filter(name => !name.startsWith(root)))
        .then(names => (names.length > 0 ? vault.remove(names) : undefined))
        .catch(onFault),
    close: () => {
      isClosed = true;
      clearTimeout(timer);
    },
  };
};

export type ReadCache = ReturnType<typeof openReadCache>;

import {REPLY_VERSION} from '../../../contract/replyVersion';
import {CACHE, DAMAGED, type Vault} from './vault';

const ROOT = `${CACHE}${REPLY_VERSION}/`;
const WRITE_DELAY_MS = 100;

/** Saved copies of the server's data. A failure here is reported, and never fails a read. */
export const openReadCache = (vault: Vault, onFault: (error: unknown) => void) => {
  let unwritten: Record<string, unknown> = {};
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;
  const toNames = (names: readonly string[]) => names.map(name => ROOT + name);

  /** Resolves with whether the values are on disk. */
  const write = async (values: Record<string, unknown>) => {
    if (isClosed) {
      return false;
    }
    try {
      const entries = Object.entries(values).map(([name, value]) => [ROOT + name, value]);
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
      const values = await vault.read<Value>(toNames(names)).catch(() => []);
      return names.map((_name, index) => {
        const value = values[index];
        return value === DAMAGED ? undefined : value;
      });
    },
    list: async (prefix: string) =>
      (await vault.list(ROOT + prefix).catch(() => [])).map(name => name.slice(ROOT.length)),
    remove: (names: readonly string[]) => {
      names.forEach(name => delete unwritten[name]);
      return vault.remove(toNames(names)).catch(onFault);
    },
    removeOtherVersions: () =>
      vault
        .list(CACHE)
        .then(names => names.filter(name => !name.startsWith(ROOT)))
        .then(names => (names.length > 0 ? vault.remove(names) : undefined))
        .catch(onFault),
    close: () => {
      isClosed = true;
      clearTimeout(timer);
    },
  };
};

export type ReadCache = ReturnType<typeof openReadCache>;

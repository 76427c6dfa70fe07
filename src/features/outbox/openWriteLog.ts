import {OUTBOX} from '../storage/memberFolders';
import {DAMAGED} from '../storage/vault';
import type {MemberScope} from '../session/memberScope';
import {applyChange, writesChanged, type Change} from './outboxSlice';
import {removeFile} from './savedFile';
import type {QueuedWrite} from './write';

const nameOf = (key: string) => OUTBOX + key;

/** Listed, so that the user learns of the loss. */
const toUnreadable = (key: string): QueuedWrite => ({
  key,
  kind: 'unreadable',
  input: null,
  method: 'POST',
  path: '',
  order: 0,
  queuedAt: '',
  status: 'refused',
  title: {key: 'outbox:unreadable'},
  error: {status: null, code: 'write_unreadable'},
});

/** The queue on disk, one entry to a write. The store's copy changes only after the disk has. */
export const openWriteLog = (scope: MemberScope) => {
  const {store, vault, signal} = scope;
  /** Sent writes that this tab's cache already shows, which may still be on disk. */
  const clearedKeys = new Set<string>();
  let writes: QueuedWrite[] = [];

  const find = (key: string) => writes.find(write => write.key === key);

  const publish = (change: Change) => {
    if (change.saved.length + change.removedKeys.length > 0) {
      writes = applyChange(writes, change);
      if (!signal.aborted) {
        store.dispatch(writesChanged(writes));
      }
    }
  };

  const reload = async (keys: string[]) => {
    const values = await vault.read<QueuedWrite>(keys.map(nameOf));
    const change: Change = {saved: [], removedKeys: []};
    keys.forEach((key, index) => {
      const known = find(key);
      const value = values[index];
      const stored = value === DAMAGED ? (known ?? toUnreadable(key)) : value;
      // Each tab drops a sent write when its own cache has caught up.
      if (clearedKeys.has(key) || known?.status === 'sent') {
        return;
      }
      if (!stored) {
        change.removedKeys.push(key);
      } else if (JSON.stringify(stored) !== JSON.stringify(known)) {
        change.saved.push(stored);
      }
    });
    publish(change);
  };

  const reloadDifferences = async () => {
    const stored = new Set((await vault.list(OUTBOX)).map(name => name.slice(OUTBOX.length)));
    const missing = writes.map(({key}) => key).filter(key => !stored.delete(key));
    const keys = [...stored, ...missing].filter(key => !clearedKeys.has(key));
    if (keys.length > 0) {
      await reload(keys);
    }
  };

  const locked = <Result>(task: () => Promise<Result>) => scope.withLock('outbox', task);

  const postToTabs = scope.openChannel<string[]>('outbox', keys =>
    locked(() => reload(keys)).catch(scope.reportFault),
  );

  const erase = async (gone: readonly QueuedWrite[]) => {
    if (gone.length > 0) {
      await vault.remove(gone.map(({key}) => nameOf(key)));
      await Promise.all(gone.filter(({file}) => file).map(({key}) => removeFile(vault, key)));
    }
  };

  /** Call it inside `edit` or `editOne`. */
  const commit = async (saved: QueuedWrite[], gone: readonly QueuedWrite[] = []) => {
    if (saved.length > 0) {
      await scope.saveWork(Object.fromEntries(saved.map(write => [nameOf(write.key), write])));
    }
    // Once a new write is saved, failing to remove the one that it replaces must not reject.
    await (saved.length > 0 ? erase(gone).catch(scope.reportFault) : erase(gone));
    publish({saved, removedKeys: gone.map(({key}) => key)});
    postToTabs([...saved, ...gone].map(({key}) => key));
  };

  return {
    commit,
    /** With no room for the reply, the write is erased instead, so a full device still drains. */
    markSent: (write: QueuedWrite) =>
      commit([write]).catch(async () => {
        await erase([write]);
        publish({saved: [write], removedKeys: []});
        postToTabs([write.key]);
      }),
    /** Runs the task on the queue as it is on disk, with no other tab changing it. */
    edit: <Result>(task: (current: QueuedWrite[]) => Promise<Result> | Result) =>
      locked(() => reloadDifferences().then(() => task(writes))),
    /** The same for one write; the task is skipped if it has gone. */
    editOne: <Result>(key: string, task: (current: QueuedWrite) => Promise<Result> | Result) =>
      locked(async () => {
        await reload([key]);
        const write = find(key);
        return write && task(write);
      }),
    clear: (sent: readonly QueuedWrite[]) => {
      sent.forEach(({key}) => clearedKeys.add(key));
      publish({saved: [], removedKeys: sent.map(({key}) => key)});
    },
    eraseCleared: (sent: readonly QueuedWrite[]) =>
      locked(() => erase(sent).then(() => sent.forEach(({key}) => clearedKeys.delete(key)))),
  };
};

export type WriteLog = ReturnType<typeof openWriteLog>;

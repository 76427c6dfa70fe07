import {coalesce} from '../clock/coalesce';
import {DAMAGED} from '../storage/vault';
import type {MemberScope} from '../session/memberScope';
import {draftsChanged, type DraftChange} from './draftsSlice';

const PREFIX = 'drafts/';
const RETRY_MS = 5000;

const nameOf = (kind: string, id: string) => `${PREFIX}${kind}/${id}`;

const toChange = (name: string, value: unknown): DraftChange => {
  const [, kind = '', ...id] = name.split('/');
  return {kind, id: id.join('/'), value};
};

/** Restores the member's drafts, then saves each change, each draft under its own name. */
export const persistDrafts = async (scope: MemberScope) => {
  const {store, vault, signal, onClose, reportFault} = scope;
  const onDisk = new Map<string, unknown>();
  let {drafts} = store.getState();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const listDrafts = () =>
    new Map(
      Object.entries(drafts).flatMap(([kind, byId]) =>
        Object.entries(byId).map(([id, value]) => [nameOf(kind, id), value] as const),
      ),
    );

  const load = async (names: string[]) => {
    const values = await vault.read(names);
    const inStore = listDrafts();
    const changes = names.flatMap((name, index) => {
      const value = values[index];
      if (value === DAMAGED) {
        // Reported once: the next save finds it missing from the store, and removes it.
        onDisk.set(name, value);
        reportFault(value);
        return [];
      }
      const isEditedHere = inStore.get(name) !== onDisk.get(name);
      if (isEditedHere || signal.aborted) {
        return [];
      }
      onDisk.set(name, value);
      return [toChange(name, value)];
    });
    store.dispatch(draftsChanged(changes));
  };

  const postToTabs = scope.openChannel<string[]>('drafts', names => load(names).catch(reportFault));

  const saveChanges = async () => {
    const inStore = listDrafts();
    const changed = [...inStore].filter(([name, value]) => onDisk.get(name) !== value);
    const removed = [...onDisk].flatMap(([name, value]) =>
      value === undefined || inStore.has(name) ? [] : [name],
    );
    if (changed.length > 0) {
      await scope.saveWork(Object.fromEntries(changed));
      changed.forEach(([name, value]) => onDisk.set(name, value));
      postToTabs(changed.map(([name]) => name));
    }
    if (removed.length > 0) {
      await vault.remove(removed);
      removed.forEach(name => onDisk.delete(name));
      postToTabs(removed);
    }
  };

  const save: () => Promise<void> = coalesce(() =>
    saveChanges().catch(error => {
      reportFault(error);
      clearTimeout(retryTimer);
      retryTimer = signal.aborted ? undefined : setTimeout(save, RETRY_MS);
    }),
  );

  onClose(() => clearTimeout(retryTimer));
  scope.listen({
    predicate: (_action, state) => state.drafts !== drafts,
    effect: () => {
      ({drafts} = store.getState());
      return save();
    },
  });
  await load(await vault.list(PREFIX));
};

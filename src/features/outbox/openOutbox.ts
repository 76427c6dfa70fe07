import {v4 as newId} from 'uuid';

import type {FileContent} from '../../shared/device/files';
import {serverNow} from '../clock/serverTime';
import {selectIsOffline} from '../redux/healthSlice';
import type {MemberScope} from '../session/memberScope';
import {awaitAnswers} from './awaitAnswers';
import {createSender} from './createSender';
import {listDependants} from './dependants';
import {openWriteLog} from './openWriteLog';
import {writeDropped} from './outboxSlice';
import {retireSentWrites} from './retireSentWrites';
import {removeOtherFiles, saveFile} from './savedFile';
import {needsAttention} from './write';
import type {Outbox, QueuedWrite} from './write';

/** The one path that writes take, online or not. */
export const openOutbox = (scope: MemberScope) => {
  const {store, vault, signal} = scope;
  const log = openWriteLog(scope);
  const answers = awaitAnswers(scope);
  const refresh = retireSentWrites(scope, log);

  const sendNow = createSender(scope, log, {
    onStall: answers.releaseAll,
    onDrop: write => {
      const isTold = write.error && answers.refuse(write.key, write.error);
      if (!isTold && write.title && !signal.aborted) {
        store.dispatch(writeDropped(write));
      }
      refresh([write]);
    },
  });

  const append = (write: Omit<QueuedWrite, 'order'>) =>
    log.edit(writes => {
      const replaced = writes.filter(
        ({slot, status}) => slot !== undefined && slot === write.slot && status !== 'sent',
      );
      // It goes last, unless other writes wait for the one that it replaces.
      const awaited = replaced.find(older => listDependants(writes, older).length > 0);
      const order = awaited?.order ?? Math.max(Date.now(), (writes.at(-1)?.order ?? 0) + 1);
      const replacedKeys = replaced.map(({key}) => key);
      return answers.expect(write.key, replacedKeys, () => log.commit({...write, order}, replaced));
    });

  const appendWithFile = (write: Omit<QueuedWrite, 'order'>, content: FileContent) =>
    scope
      .withLock('files', async () =>
        append({...write, file: await saveFile(vault, write.key, content)}),
      )
      .catch(error => sweepFiles().then(() => Promise.reject(error)));

  /** A failure or a crash can leave a file whose write was never saved. */
  const sweepFiles = () =>
    scope
      .withLock('files', () => log.edit(writes => removeOtherFiles(vault, writes)))
      .catch(scope.reportFault);

  const outbox: Outbox = {
    sendNow,
    enqueue: async ({file: content, ...plan}) => {
      const key = newId();
      const queuedAt = new Date(serverNow(store.getState())).toISOString();
      const write = {...plan, key, queuedAt, status: 'waiting' as const};
      const receipt = await (content ? appendWithFile(write, content) : append(write));
      if (selectIsOffline(store.getState())) {
        answers.releaseAll();
      }
      void sendNow();
      return receipt;
    },
    retry: async key => {
      await log.editOne(key, async write => {
        if (needsAttention(write)) {
          await log.commit({...write, status: 'waiting', error: undefined, isConfirmed: true});
        }
      });
      void sendNow();
    },
    discard: async key => {
      await log.edit(async writes => {
        const write = writes.find(each => each.key === key && each.status !== 'sent');
        if (write) {
          await log.commit(null, [write, ...listDependants(writes, write)]);
        }
      });
      void sendNow();
    },
  };

  return {outbox, sweepFiles, restore: () => log.edit(() => {})};
};

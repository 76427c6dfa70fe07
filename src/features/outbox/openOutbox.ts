import {v4 as newId} from 'uuid';

import type {FileContent} from '../../shared/device/files';
import {serverNow} from '../clock/serverTime';
import {selectIsOffline} from '../redux/healthSlice';
import type {Refetcher} from '../redux/services';
import type {MemberScope} from '../session/memberScope';
import {awaitAnswers} from './awaitAnswers';
import {createSender} from './createSender';
import {listDependants} from './dependants';
import {openWriteLog} from './openWriteLog';
import {writeDropped} from './outboxSlice';
import {orderWrites, type UnorderedWrite} from './orderWrites';
import {clearSentWrites} from './clearSentWrites';
import {removeUnusedFiles, saveFile} from './savedFile';
import {needsAttention, type NewWrite, type Outbox, type Receipt} from './write';

/** The one path that writes take, online or not. */
export const openOutbox = (scope: MemberScope, refetcher: Refetcher) => {
  const {store, vault, signal} = scope;
  const log = openWriteLog(scope);
  const answers = awaitAnswers(scope);
  const refresh = clearSentWrites(scope, log, refetcher);

  const {sendNow, sendOnceSaved} = createSender(scope, log, {
    onStall: answers.releaseAll,
    onDrop: write => {
      const isTold = write.error && answers.refuse(write.key, write.error);
      if (!isTold && write.title && !signal.aborted) {
        store.dispatch(writeDropped(write));
      }
      refresh([write]);
    },
  });

  const stamp = (plan: Omit<NewWrite, 'file'>): UnorderedWrite => ({
    ...plan,
    key: newId(),
    queuedAt: new Date(serverNow(store.getState())).toISOString(),
    status: 'waiting',
  });

  const append = async (added: UnorderedWrite[]) => {
    const receipts = await log.edit(writes => {
      const ordered = orderWrites(writes, added);
      const fresh = ordered.map(({write}) => write);
      const saving = log.commit(
        fresh,
        ordered.flatMap(({replaced}) => replaced),
      );
      sendOnceSaved(fresh, saving);
      return Promise.all(ordered.map(each => answers.expect(each, saving)));
    });
    if (selectIsOffline(store.getState())) {
      answers.releaseAll();
    }
    return receipts;
  };

  const appendWithFile = (write: UnorderedWrite, content: FileContent, others: UnorderedWrite[]) =>
    scope
      .withLock('files', async () =>
        append([{...write, file: await saveFile(vault, write.key, content)}, ...others]),
      )
      .catch(error => sweepFiles().then(() => Promise.reject(error)));

  /** A failure or a crash can leave a file whose write was never saved. */
  const sweepFiles = () =>
    scope
      .withLock('files', () =>
        log.edit(writes =>
          removeUnusedFiles(vault, key => writes.some(write => write.key === key)),
        ),
      )
      .catch(scope.reportFault);

  const outbox: Outbox = {
    sendNow,
    enqueue: async ({file, ...plan}, ...more) => {
      const [write, others] = [stamp(plan), more.map(stamp)];
      const [receipt] = await (file
        ? appendWithFile(write, file, others)
        : append([write, ...others]));
      return receipt as Receipt;
    },
    retry: async key => {
      await log.editOne(key, async write => {
        if (needsAttention(write)) {
          await log.commit([{...write, status: 'waiting', error: undefined, isConfirmed: true}]);
        }
      });
      void sendNow();
    },
    discard: async key => {
      await log.edit(async writes => {
        const write = writes.find(each => each.key === key && each.status !== 'sent');
        if (write) {
          await log.commit([], [write, ...listDependants(writes, write)]);
        }
      });
      void sendNow();
    },
  };

  return {outbox, sweepFiles, restore: () => log.edit(() => {})};
};

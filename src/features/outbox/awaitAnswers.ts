import type {ApiError} from '../http/apiError';
import type {MemberScope} from '../session/memberScope';
import {selectWrites, writesChanged} from './outboxSlice';
import type {OrderedWrite} from './orderWrites';
import type {Answer, QueuedWrite} from './write';

const WAITING: Answer = {status: 'waiting'};

const answerOf = (write: QueuedWrite | undefined): Answer | undefined => {
  if (write?.status === 'sent') {
    return {status: 'sent', reply: write.reply};
  }
  if (write?.status === 'refused' && write.error) {
    return {status: 'refused', error: write.error};
  }
  return write?.status === 'waiting' ? undefined : WAITING;
};

/** Tells callers what became of their writes, whichever tab sent them. */
export const awaitAnswers = (scope: MemberScope) => {
  const callers = new Map<string, (answer: Answer | Promise<Answer>) => void>();

  /** Returns whether anyone in this tab was waiting. */
  const settleCaller = (key: string, answer: Answer | Promise<Answer>) => {
    callers.get(key)?.(answer);
    return callers.delete(key);
  };

  const settleAnswered = () => {
    const writes = selectWrites(scope.store.getState());
    callers.forEach((_caller, key) => {
      const answer = answerOf(writes.find(write => write.key === key));
      if (answer) {
        settleCaller(key, answer);
      }
    });
  };

  const releaseAll = () => callers.forEach((_caller, key) => settleCaller(key, WAITING));

  const postToTabs = scope.openChannel<{key: string; error: ApiError}>('refusals', ({key, error}) =>
    settleCaller(key, {status: 'refused', error}),
  );

  scope.listen({actionCreator: writesChanged, effect: settleAnswered});
  scope.onClose(releaseAll);

  return {
    releaseAll,
    /** Resolves once the write is saved. Callers of the writes that it replaces get its answer. */
    expect: async ({write: {key}, replaced}: OrderedWrite, saving: Promise<void>) => {
      let settle: (answer: Answer | Promise<Answer>) => void = () => {};
      const answer = new Promise<Answer>(resolve => {
        settle = resolve;
      });
      replaced.forEach(older => settleCaller(older.key, answer));
      await saving.finally(() => {
        callers.set(key, settle);
        settleAnswered();
      });
      return {key, answer};
    },
    refuse: (key: string, error: ApiError) => {
      postToTabs({key, error: {status: error.status, code: error.code}});
      return settleCaller(key, {status: 'refused', error});
    },
  };
};

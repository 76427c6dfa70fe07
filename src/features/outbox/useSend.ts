import {useCallback, useEffect, useRef} from 'react';

import {useTranslation} from '../../shared/ui/useTranslation';
import {useAppDispatch} from '../redux/hooks';
import {useToaster} from '../toasts/useToaster';
import {discardWrite, enqueue} from './outboxActions';
import {useWording} from './useWording';
import type {NewWrite} from './write';

/**
 * Enqueues a write and waits for its answer. Resolves with the server's reply, or
 * with `undefined` after saying "Will send when online". A prompt refusal rejects with its
 * `ApiError` and leaves the queue, since the caller still has what was entered. If the caller
 * has closed by then, the write stays in "Needs attention".
 */
export const useSend = () => {
  const dispatch = useAppDispatch();
  const toaster = useToaster();
  const {t} = useTranslation();
  const word = useWording();
  const isCallerShown = useRef(true);

  useEffect(() => {
    isCallerShown.current = true;
    return () => {
      isCallerShown.current = false;
    };
  }, []);

  return useCallback(
    async <Reply>(write: NewWrite<unknown, Reply>) => {
      const receipt = await dispatch(enqueue(write));
      const answer = await receipt.answer;
      if (answer.status === 'refused') {
        if (isCallerShown.current) {
          await dispatch(discardWrite(receipt.key));
        }
        throw answer.error;
      }
      if (answer.status === 'waiting') {
        toaster.about(word(write.title)).info(t('states.willSend'));
        return undefined;
      }
      return answer.reply;
    },
    [dispatch, toaster, word, t],
  );
};

import {useEffect} from 'react';

import {dropsTold} from '../../features/outbox/outboxSlice';
import {useWording} from '../../features/outbox/useWording';
import {useAppDispatch, useAppSelector} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useProblemText} from '../../shared/ui/useProblemText';
import {useTranslation} from '../../shared/ui/useTranslation';

export const DroppedWriteToasts = () => {
  const {t} = useTranslation('outbox');
  const dispatch = useAppDispatch();
  const toaster = useToaster();
  const word = useWording();
  const describe = useProblemText();
  const dropped = useAppSelector(state => state.outbox.dropped);

  useEffect(() => {
    if (dropped.length > 0) {
      dropped.forEach(({title, error}) =>
        toaster.warning(t('dropped', {title: word(title), reason: describe(error ?? {})})),
      );
      dispatch(dropsTold());
    }
  }, [dropped, dispatch, toaster, word, describe, t]);

  return null;
};

import {listDependants} from '../../features/outbox/dependants';
import {discardWrite} from '../../features/outbox/outboxActions';
import {selectWrites} from '../../features/outbox/outboxSlice';
import {useWording} from '../../features/outbox/useWording';
import {useAppStore} from '../../features/redux/hooks';
import {useConfirmedAction} from '../../features/toasts/useConfirmedAction';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Asks first, naming the writes that depend on it. */
export const useDiscardWrite = () => {
  const {t} = useTranslation(['outbox', 'common']);
  const store = useAppStore();
  const confirmAndRun = useConfirmedAction();
  const word = useWording();

  return async (key: string) => {
    const writes = selectWrites(store.getState());
    const write = writes.find(each => each.key === key);
    if (!write) {
      return;
    }
    const title = word(write.title);
    const dependants = listDependants(writes, write)
      .map(dependant => word(dependant.title))
      .filter(Boolean);
    await confirmAndRun({
      title: t('discard.title'),
      text: t(write.status === 'waiting' ? 'discard.waitingText' : 'discard.text', {title}),
      confirmLabel: t('common:actions.discard'),
      isDanger: true,
      children: dependants.length > 0 && (
        <Notice tone="warning" title={t('discard.dependants')} text={dependants.join('\n')} />
      ),
      action: () => store.dispatch(discardWrite(key)),
    });
  };
};

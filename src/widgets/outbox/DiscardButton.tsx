import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {listDependants} from '../../features/outbox/dependants';
import {discardWrite} from '../../features/outbox/outboxActions';
import {selectWrites} from '../../features/outbox/outboxSlice';
import type {QueuedWrite} from '../../features/outbox/write';
import {useAppStore} from '../../features/redux/hooks';
import {useConfirmedAction} from '../../features/toasts/useConfirmedAction';
import {IconButton} from '../../shared/ui/IconButton';
import {Notice} from '../../shared/ui/Notice';
import {useWording} from './useWording';

export const DiscardButton = ({write}: {write: QueuedWrite}) => {
  const {t} = useTranslation(['outbox', 'common']);
  const store = useAppStore();
  const confirmAndRun = useConfirmedAction();
  const word = useWording();
  const title = word(write.title);
  const action = t('common:actions.discard');

  const handlePress = async () => {
    const dependants = listDependants(selectWrites(store.getState()), write)
      .map(dependant => word(dependant.title))
      .filter(Boolean);
    await confirmAndRun({
      title: t('discard.title'),
      text: t(write.status === 'waiting' ? 'discard.waitingText' : 'discard.text', {title}),
      confirmLabel: action,
      isDanger: true,
      children: dependants.length > 0 && (
        <Notice tone="warning" title={t('discard.dependants')} text={dependants.join('\n')} />
      ),
      action: () => store.dispatch(discardWrite(write.key)),
    });
  };

  return <IconButton icon={Trash} label={t('actionOn', {action, title})} onPress={handlePress} />;
};

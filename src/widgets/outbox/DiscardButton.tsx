import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {listDependants} from '../../features/outbox/dependants';
import {discardWrite} from '../../features/outbox/outboxActions';
import {selectWrites} from '../../features/outbox/outboxSlice';
import type {QueuedWrite} from '../../features/outbox/write';
import {useAppStore} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {IconButton} from '../../shared/ui/IconButton';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {Notice} from '../../shared/ui/Notice';
import {useWording} from './useWording';

export const DiscardButton = ({write}: {write: QueuedWrite}) => {
  const {t} = useTranslation(['outbox', 'common']);
  const store = useAppStore();
  const confirm = useConfirm();
  const toaster = useToaster();
  const word = useWording();
  const title = word(write.title);
  const action = t('common:actions.discard');

  const handlePress = async () => {
    const dependants = listDependants(selectWrites(store.getState()), write)
      .map(dependant => word(dependant.title))
      .filter(Boolean);
    const isConfirmed = await confirm({
      title: t('discard.title'),
      text: t(write.status === 'waiting' ? 'discard.waitingText' : 'discard.text', {title}),
      confirmLabel: action,
      isDanger: true,
      children: dependants.length > 0 && (
        <Notice tone="warning" title={t('discard.dependants')} text={dependants.join('\n')} />
      ),
    });
    if (isConfirmed) {
      await store.dispatch(discardWrite(write.key)).catch(toaster.problem);
    }
  };

  return <IconButton icon={Trash} label={t('actionOn', {action, title})} onPress={handlePress} />;
};

import Trash from 'lucide-react-native/icons/trash';

import {useWording} from '../../features/outbox/useWording';
import type {QueuedWrite} from '../../features/outbox/write';
import {IconButton} from '../../shared/ui/IconButton';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useDiscardWrite} from './useDiscardWrite';

export const DiscardButton = ({write}: {write: QueuedWrite}) => {
  const {t} = useTranslation(['outbox', 'common']);
  const discardWrite = useDiscardWrite();
  const title = useWording()(write.title);
  const action = t('common:actions.discard');

  return (
    <IconButton
      icon={Trash}
      label={t('actionOn', {action, title})}
      onPress={() => discardWrite(write.key)}
    />
  );
};

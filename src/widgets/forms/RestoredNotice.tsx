import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import {useTranslation} from 'react-i18next';

import {useFormats} from '../../features/localisation/useFormats';
import {useSession} from '../../features/session/useSession';
import {useConfirmDiscard} from '../../shared/ui/modals/useConfirm';
import {Notice} from '../../shared/ui/Notice';

type RestoredNoticeProps = {typedAt: string; onDiscard: () => void};

export const RestoredNotice = ({typedAt, onDiscard}: RestoredNoticeProps) => {
  const {t} = useTranslation();
  const formats = useFormats();
  const {clinic} = useSession();
  const confirmDiscard = useConfirmDiscard();

  return (
    <Notice
      icon={FilePenLine}
      text={t('states.restored', {when: formats.dateTime(typedAt, clinic?.utcOffsetMin)})}
      action={{
        label: t('actions.clear'),
        onPress: async () => (await confirmDiscard()) && onDiscard(),
      }}
    />
  );
};

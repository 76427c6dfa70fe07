import FilePenLine from 'lucide-react-native/icons/file-pen-line';

import {useFormats} from '../../features/localisation/useFormats';
import {useSession} from '../../features/session/useSession';
import {useConfirmDiscard} from '../../shared/ui/modals/useConfirm';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';

type RestoredNoticeProps = {typedAt: string; conflicts: unknown[]; onDiscard: () => void};

export const RestoredNotice = ({typedAt, conflicts, onDiscard}: RestoredNoticeProps) => {
  const {t} = useTranslation();
  const formats = useFormats();
  const {clinic} = useSession();
  const confirmDiscard = useConfirmDiscard();
  const hasConflict = conflicts.length > 0;
  const newer = conflicts.filter(value => value && ['string', 'number'].includes(typeof value));

  return (
    <Notice
      icon={FilePenLine}
      tone={hasConflict ? 'warning' : 'accent'}
      title={newer.length > 0 ? t('states.nowSaved', {values: newer.join(' · ')}) : undefined}
      text={t(hasConflict ? 'states.restoredOverNewer' : 'states.restored', {
        when: formats.dateTime(typedAt, clinic?.utcOffsetMin),
      })}
      action={{
        label: t('actions.clear'),
        onPress: async () => (await confirmDiscard()) && onDiscard(),
      }}
    />
  );
};

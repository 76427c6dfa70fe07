import {recordDeath} from '../../features/api/patients/patientWrites';
import {useFormats} from '../../features/localisation/useFormats';
import {useSend} from '../../features/outbox/useSend';
import {useConfirmedAction} from '../../features/toasts/useConfirmedAction';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';

type DeathNoticeProps = {id: string; name: string; diedOn: string; onUndone?: () => void};

export const DeathNotice = ({id, name, diedOn, onUndone}: DeathNoticeProps) => {
  const {t} = useTranslation(['patients', 'common']);
  const formats = useFormats();
  const send = useSend();
  const confirmAndRun = useConfirmedAction();

  const handleUndo = () =>
    confirmAndRun({
      title: t('death.undoQuestion', {name}),
      text: t('death.undoHelp'),
      confirmLabel: t('death.undo'),
      action: () => send(recordDeath({id, name, diedOn: null})).then(onUndone),
    });

  return (
    <Notice
      tone="danger"
      text={t('death.notice', {name, date: formats.date(diedOn)})}
      action={{label: t('common:actions.undo'), onPress: handleUndo}}
    />
  );
};

import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';

import type {ClinicDoctor} from '../../../contract/schemas/clinics';
import {removeLeave} from '../../features/api/clinic/hoursWrites';
import {useFormats} from '../../features/localisation/useFormats';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import {Card} from '../../shared/ui/Card';
import {IconButton} from '../../shared/ui/IconButton';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useKeptSheet} from '../forms/useReopen';
import {LeaveSheet} from './LeaveSheet';

export const LeaveCard = ({doctor}: {doctor: ClinicDoctor}) => {
  const {t} = useTranslation('appointments');
  const {weekdayDate} = useFormats();
  const send = useSend();
  const toaster = useToaster();
  const confirm = useConfirm();
  const [isAdding, setIsAdding] = useKeptSheet(['leave', doctor.id]);

  const handleRemove = async (id: string, dates: string) =>
    (await confirm({title: dates, text: t('leave.removeText'), confirmLabel: t('leave.remove')})) &&
    send(removeLeave({id, doctorId: doctor.id, name: doctor.displayName})).catch(toaster.problem);

  return (
    <>
      <Card variant="rows">
        {doctor.hours?.leave.map(({id, from, to}) => {
          const dates = [...new Set([from, to])].map(date => weekdayDate(date)).join(' – ');
          return (
            <SettingsRow
              key={id}
              label={dates}
              actions={
                <IconButton
                  icon={X}
                  label={`${t('leave.remove')}: ${dates}`}
                  onPress={() => handleRemove(id, dates)}
                />
              }
            />
          );
        })}
        <SettingsRow icon={Plus} label={t('leave.add')} onPress={() => setIsAdding(true)} />
      </Card>
      {isAdding && <LeaveSheet doctor={doctor} onClose={() => setIsAdding(false)} />}
    </>
  );
};

import {addMinutes} from 'date-fns/addMinutes';
import {roundToNearestMinutes} from 'date-fns/roundToNearestMinutes';

import type {Doctor} from '../../../contract/schemas/clinics';
import {setDoctorAway} from '../../features/api/clinic/clinicWrites';
import {useNow} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useSend} from '../../features/outbox/useSend';
import {useSession} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {useTranslation} from '../../shared/ui/useTranslation';

const BREAKS_MIN = [15, 30, 45, 60, 90, 120, 180, 240];

export const AwaySheet = ({doctor, onClose}: {doctor: Doctor; onClose: () => void}) => {
  const {t} = useTranslation(['queue', 'common']);
  const formats = useFormats();
  const send = useSend();
  const toaster = useToaster();
  const now = useNow();
  const {clinic} = useSession();

  const options = BREAKS_MIN.map(minutes => {
    const value = roundToNearestMinutes(addMinutes(now, minutes), {nearestTo: 5}).toISOString();
    return {
      value,
      label: formats.time(value, clinic?.utcOffsetMin),
      detail: t('common:units.about', {amount: formats.minutes(minutes)}),
    };
  });

  return (
    <OptionSheet
      title={t('away.set')}
      subtitle={t('away.help', {name: doctor.displayName})}
      options={options}
      onSelect={awayUntil =>
        send(setDoctorAway({doctorId: doctor.id, awayUntil})).catch(toaster.problem)
      }
      onClose={onClose}
    />
  );
};

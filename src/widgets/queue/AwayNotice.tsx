import type {StyleProp, ViewStyle} from 'react-native';
import Coffee from 'lucide-react-native/icons/coffee';

import {setDoctorAway} from '../../features/api/clinic/clinicWrites';
import {useClinic} from '../../features/api/clinic/useClinic';
import {useIsAhead} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';

type AwayNoticeProps = {doctorId: string; style?: StyleProp<ViewStyle>};

/** Goes away by itself once the time has passed. */
export const AwayNotice = ({doctorId, style}: AwayNoticeProps) => {
  const {t} = useTranslation('queue');
  const formats = useFormats();
  const send = useSend();
  const toaster = useToaster();
  const clinic = useClinic();
  const doctor = clinic?.doctors.find(({id}) => id === doctorId);
  const isAway = useIsAhead(doctor?.awayUntil);

  if (!doctor?.awayUntil || !isAway) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Coffee}
      text={t('away.until', {time: formats.time(doctor.awayUntil, clinic?.utcOffsetMin)})}
      action={{
        label: t('away.back'),
        onPress: () => send(setDoctorAway({doctorId, awayUntil: null})).catch(toaster.problem),
      }}
      style={style}
    />
  );
};

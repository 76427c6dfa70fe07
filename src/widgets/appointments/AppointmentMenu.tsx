import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserRound from 'lucide-react-native/icons/user-round';

import type {Appointment} from '../../../contract/schemas/appointments';
import {changeAppointment} from '../../features/api/appointments/appointmentWrites';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSend} from '../../features/outbox/useSend';
import {useSession} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';

const CHOICES = [
  {value: 'move', icon: CalendarClock},
  {value: 'openPatient', icon: UserRound},
  {value: 'cancel', icon: CalendarX, isDanger: true},
] as const;

type AppointmentMenuProps = {
  appointment?: Appointment;
  /** The screen is about this patient already. */
  isOnRecord?: boolean;
  onClose: () => void;
};

export const AppointmentMenu = ({appointment, isOnRecord, onClose}: AppointmentMenuProps) => {
  const {t} = useTranslation(['appointments', 'followUps']);
  const formats = useFormats();
  const navigation = useAppNavigation();
  const {member, clinic} = useSession();
  const send = useSend();
  const toaster = useToaster();
  const confirm = useConfirm();
  if (!appointment) {
    return null;
  }

  const {id, patientId, patientName, date, status} = appointment;
  const when = formats.slot(appointment);
  const isTeam = member?.role !== 'patient';
  const isOpen = status !== 'arrived';
  const isOffered = {
    move: isOpen && (isTeam || clinic?.selfBooking),
    openPatient: isTeam && !isOnRecord,
    cancel: isOpen,
  };

  const cancel = async () => {
    const isConfirmed = await confirm({
      title: t('cancel.title', {when}),
      text: isTeam
        ? t(appointment.patientPhone ? 'cancel.text' : 'cancel.noPhoneText', {name: patientName})
        : t('cancel.ownText'),
      confirmLabel: t('actions.cancel'),
      cancelLabel: t('followUps:cancel.keep'),
      isDanger: true,
    });
    if (
      isConfirmed &&
      (await send(changeAppointment({appointment, change: {status: 'cancelled'}, when})))
    ) {
      toaster.about(patientName).success(t('done.cancelled'));
    }
  };

  const handlers = {
    move: () => navigation.navigate('Book', {patientId, appointmentId: id, date}),
    openPatient: () => navigation.navigate('PatientDetail', {patientId}),
    cancel: () => cancel().catch(toaster.about(patientName).problem),
  };

  return (
    <OptionSheet
      title={isTeam ? patientName : appointment.doctorName}
      subtitle={when}
      options={CHOICES.filter(({value}) => isOffered[value]).map(choice => ({
        ...choice,
        label: t(`actions.${choice.value}`),
      }))}
      onSelect={choice => handlers[choice]()}
      onClose={onClose}
    />
  );
};

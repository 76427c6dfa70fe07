import {whyDisplaced} from '../../../contract/rules/hours/slots';
import type {ClinicDoctor} from '../../../contract/schemas/clinics';
import type {ShownAppointment} from '../../features/api/appointments/useAppointments';
import {useToday} from '../../features/clock/useClock';
import {formatPhone} from '../../features/localisation/formatPhone';
import {useFormats} from '../../features/localisation/useFormats';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';
import {CallButton} from '../patients/CallButton';
import {TimeMarker} from './TimeMarker';

type AppointmentRowProps = {
  appointment: ShownAppointment;
  doctor?: ClinicDoctor;
  onPress: () => void;
};

export const AppointmentRow = ({appointment, doctor, onPress}: AppointmentRowProps) => {
  const {t} = useTranslation(['appointments', 'followUps']);
  const {timeOfDay} = useFormats();
  const today = useToday();
  const {patientName: name, patientPhone: phone, date} = appointment;
  const status = appointment.status === 'booked' && date < today ? 'missed' : appointment.status;

  return (
    <ListRow
      title={name}
      subtitle={[formatPhone(phone), appointment.note]}
      leading={<TimeMarker text={timeOfDay(appointment.time)} />}
      onPress={onPress}
      actions={phone && <CallButton name={name} phone={phone} />}>
      {status === 'arrived' && <StatusTag tone="success" label={t('status.arrived')} />}
      {status === 'missed' && <StatusTag label={t('status.missed')} />}
      {status === 'booked' && whyDisplaced(doctor, appointment) && (
        <StatusTag tone="danger" label={t('status.displaced')} />
      )}
      {appointment.isUnsent && <StatusTag tone="warning" label={t('status.unsent')} />}
      {appointment.smsFailed && <StatusTag tone="danger" label={t('followUps:smsFailed')} />}
    </ListRow>
  );
};

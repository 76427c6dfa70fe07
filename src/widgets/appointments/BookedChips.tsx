import {useState} from 'react';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import type {Appointment} from '../../../contract/schemas/appointments';
import {useAppointments} from '../../features/api/appointments/useAppointments';
import {useFormats} from '../../features/localisation/useFormats';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AppointmentMenu} from './AppointmentMenu';

/** A patient's coming appointments. A tap moves or cancels one. */
export const BookedChips = ({patientId}: {patientId: string}) => {
  const {t} = useTranslation('appointments');
  const {slot} = useFormats();
  const {known} = useAppointments({patientId});
  const [chosen, setChosen] = useState<Appointment>();

  return (
    known.length > 0 && (
      <>
        <ChipRow>
          {known.map(appointment => (
            <Chip
              key={appointment.id}
              isCompact
              icon={CalendarClock}
              tone={appointment.isUnsent ? 'warning' : 'accent'}
              label={
                appointment.isUnsent
                  ? `${slot(appointment)} · ${t('status.unsent')}`
                  : `${t('expected.booked', {time: slot(appointment)})} · ${appointment.doctorName}`
              }
              onPress={() => setChosen(appointment)}
            />
          ))}
        </ChipRow>
        <AppointmentMenu appointment={chosen} isOnRecord onClose={() => setChosen(undefined)} />
      </>
    )
  );
};

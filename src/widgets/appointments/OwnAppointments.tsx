import {useState} from 'react';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';

import {hasSittings} from '../../../contract/rules/hours/sittings';
import {whyDisplaced} from '../../../contract/rules/hours/slots';
import type {Appointment} from '../../../contract/schemas/appointments';
import {useAppointments} from '../../features/api/appointments/useAppointments';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSession} from '../../features/session/useSession';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AppointmentMenu} from './AppointmentMenu';

export const OwnAppointments = ({patientId}: {patientId: string}) => {
  const {t} = useTranslation('appointments');
  const {slot} = useFormats();
  const navigation = useAppNavigation();
  const {clinic} = useSession();
  const {known} = useAppointments({patientId});
  const [chosen, setChosen] = useState<Appointment>();
  const mayBook = clinic?.selfBooking && clinic.doctors.some(({hours}) => hasSittings(hours));
  const isAtLimit = known.length >= (clinic?.selfBookingLimit ?? 0);

  return (
    (mayBook || known.length > 0) && (
      <>
        <GroupedCard variant="rows" caption={t('own.title')}>
          {known.map(appointment => {
            const doctor = clinic?.doctors.find(({id}) => id === appointment.doctorId);
            return (
              <ListRow
                key={appointment.id}
                icon={CalendarClock}
                title={slot(appointment)}
                subtitle={[doctor?.displayName ?? appointment.doctorName, appointment.note]}
                hasChevron
                onPress={() => setChosen(appointment)}>
                {appointment.isUnsent && <StatusTag tone="warning" label={t('status.unsent')} />}
                {whyDisplaced(doctor, appointment) && (
                  <StatusTag tone="danger" label={t('own.displaced')} />
                )}
              </ListRow>
            );
          })}
          {mayBook && (
            <ListRow
              icon={CalendarPlus}
              title={t(isAtLimit ? 'own.atLimit' : 'actions.book')}
              hasChevron={!isAtLimit}
              onPress={isAtLimit ? undefined : () => navigation.navigate('Book', {patientId})}
            />
          )}
        </GroupedCard>
        <AppointmentMenu appointment={chosen} onClose={() => setChosen(undefined)} />
      </>
    )
  );
};

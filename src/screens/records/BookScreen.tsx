import {useState} from 'react';
import CalendarX from 'lucide-react-native/icons/calendar-x';

import {firstWorkingDay, hasSittings} from '../../../contract/rules/hours/sittings';
import type {Appointment} from '../../../contract/schemas/appointments';
import {
  bookAppointment,
  changeAppointment,
} from '../../features/api/appointments/appointmentWrites';
import {useAppointments} from '../../features/api/appointments/useAppointments';
import {useClinic} from '../../features/api/clinic/useClinic';
import {usePatient} from '../../features/api/patients/usePatient';
import {useToday} from '../../features/clock/useClock';
import type {RouteProps} from '../../features/navigation/routes';
import {useAppStore} from '../../features/redux/hooks';
import type {RootState} from '../../features/redux/storeTypes';
import {useMember} from '../../features/session/useSession';
import {EmptyState} from '../../shared/ui/EmptyState';
import {NotLoadedScreen} from '../../shared/ui/screen/NotLoadedScreen';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {BookingPage} from '../../widgets/appointments/BookingPage';
import {readSlotParams} from '../../widgets/appointments/readSlotParams';

/** A booking or a move that was refused after it had waited on the device. */
const findRefused = (state: RootState, id?: string) => ({
  booking: bookAppointment.selectNeedingAttention(state).find(({input}) => input.id === id),
  move: changeAppointment
    .selectNeedingAttention(state)
    .find(({input}) => input.appointment.id === id),
});

const Book = ({params}: Pick<RouteProps<'Book'>['route'], 'params'>) => {
  const {t} = useTranslation('appointments');
  const {patientId, appointmentId, followUpId} = params;
  const asked = readSlotParams(params);
  const store = useAppStore();
  const today = useToday();
  const member = useMember();
  const doctors = (useClinic()?.doctors ?? []).filter(({hours}) => hasSittings(hours));
  const patient = usePatient(patientId);
  const [refused] = useState(() => findRefused(store.getState(), appointmentId));
  const lost = refused.booking?.input;

  // It is held once found, since the move takes it off the day that it was found on.
  const [current, setCurrent] = useState<Appointment | undefined>(refused.move?.input.appointment);
  const isSought = !current && !lost && Boolean(appointmentId || (followUpId && asked.time));
  const filter = asked.date && member?.role !== 'patient' ? {date: asked.date} : {patientId};
  const listed = useAppointments(isSought ? filter : undefined);
  const found = listed.known.find(each =>
    appointmentId
      ? each.id === appointmentId
      : each.patientId === patientId && each.time === asked.time,
  );
  if (isSought && found) {
    setCurrent(found);
  }

  if (!patient.data || (isSought && !listed.items)) {
    return <NotLoadedScreen title={t('title')} source={patient.data ? listed : patient} />;
  }
  const wanted = {...params, ...asked, ...current, ...refused.move?.input.change, ...lost};
  const doctor = doctors.find(({id}) => id === (wanted.doctorId ?? member?.id)) ?? doctors[0];
  if (isSought || !doctor) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon={CalendarX} text={t(isSought ? 'book.gone' : 'book.noHours')} />
      </Screen>
    );
  }

  const start = {
    doctorId: doctor.id,
    date:
      wanted.date && wanted.date >= today
        ? wanted.date
        : (firstWorkingDay(doctor.hours, today) ?? today),
    time: (!current && asked.time) || '',
    note: lost?.note ?? '',
  };
  return (
    <BookingPage
      booking={{
        patient: patient.data,
        start,
        current,
        lostId: lost?.id,
        followUpId: wanted.followUpId,
      }}
      doctors={doctors}
      refusal={(refused.booking ?? refused.move)?.error}
    />
  );
};

// A new booking turns into a move when one that the patient already has is chosen on it.
export const BookScreen = ({route: {params}}: RouteProps<'Book'>) => (
  <Book key={params.appointmentId} params={params} />
);

import {v4 as newId} from 'uuid';

import {type Appointment, bookingForm} from '../../../contract/schemas/appointments';
import type {Patient} from '../../../contract/schemas/patients';
import {
  bookAppointment,
  changeAppointment,
} from '../../features/api/appointments/appointmentWrites';
import {toApiError} from '../../features/http/apiError';
import {useFormats} from '../../features/localisation/useFormats';
import {useSend} from '../../features/outbox/useSend';
import {invalidateTags} from '../../features/cache/api';
import {useAppDispatch} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useTranslation} from '../../shared/ui/useTranslation';
import {type AppForm, useAppForm} from '../forms/useAppForm';

type Values = Pick<Appointment, 'doctorId' | 'date' | 'time' | 'note'>;

export type BookingForm = AppForm<Values, Values>;

export type Booking = {
  patient: Pick<Patient, 'id' | 'name'>;
  start: Values;
  /** The appointment to move. Without it, a new one is booked. */
  current?: Appointment;
  /** Of a queued booking that lost its slot, which this one replaces. */
  lostId?: string;
  followUpId?: string;
};

export const useBookingForm = (
  {patient, start, current, lostId, followUpId}: Booking,
  onSuccess: () => void,
) => {
  const {t} = useTranslation('appointments');
  const formats = useFormats();
  const send = useSend();
  const dispatch = useAppDispatch();
  const toaster = useToaster();

  const save = async ({note, ...place}: Values) => {
    const when = formats.slot(place);
    const {id: patientId, name: patientName} = patient;
    const saved = await send<Appointment>(
      current
        ? changeAppointment({appointment: current, change: place, when})
        : bookAppointment({
            ...place,
            id: lostId ?? newId(),
            patientId,
            patientName,
            note,
            followUpId,
            when,
          }),
    );
    if (saved) {
      toaster.about(patientName).success(t(current ? 'done.moved' : 'done.booked', {when}));
    }
  };

  const form: BookingForm = useAppForm({
    schema: bookingForm,
    defaultValues: start,
    keep: {
      id: ['appointment', patient.id, current?.id ?? lostId ?? followUpId ?? 'new'],
      title: t(current ? 'actions.move' : 'actions.book'),
      about: patient.name,
    },
    onSubmit: values =>
      save(values).catch(error => {
        if (toApiError(error).nearest) {
          form.setValue('time', '', {shouldDirty: true});
          dispatch(invalidateTags(['Appointment']));
        }
        throw error;
      }),
    onSuccess,
  });
  return form;
};

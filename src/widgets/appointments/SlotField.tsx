import type {ClinicDoctor} from '../../../contract/schemas/clinics';
import {useAppointments} from '../../features/api/appointments/useAppointments';
import {useFreeTimes} from '../../features/api/appointments/useFreeTimes';
import {useFormats} from '../../features/localisation/useFormats';
import {useIsOffline} from '../../features/redux/hooks';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {SkeletonRows} from '../../shared/ui/lists/SkeletonRows';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormChipsField} from '../forms/FormChipsField';
import {slotChipStyle} from './slotChipStyle';
import type {BookingForm} from './useBookingForm';
import {useDayText} from './useDayText';

type SlotFieldProps = {form: BookingForm; doctor: ClinicDoctor; date: string};

export const SlotField = ({form, doctor, date}: SlotFieldProps) => {
  const {t} = useTranslation('appointments');
  const {timeOfDay} = useFormats();
  const {whyNoSlot} = useDayText();
  const {known} = useAppointments(useIsOffline() ? {date} : undefined);
  const free = useFreeTimes(
    doctor,
    date,
    known.filter(({doctorId}) => doctorId === doctor.id),
  );
  // The chosen time stays in view while the list loads, and if someone else takes it meanwhile.
  const chosen = form.watch('time');
  const times = [...new Set([...(free.items ?? []), chosen])].filter(Boolean).sort();

  if (times.length === 0) {
    return free.items ? (
      <Notice tone="neutral" title={whyNoSlot(doctor.hours, date)} text={t('book.tryAnotherDay')} />
    ) : (
      <NotLoaded source={free} skeleton={<SkeletonRows count={1} />} />
    );
  }
  return (
    <FormChipsField
      form={form}
      name="time"
      isCompact
      chipStyle={slotChipStyle}
      label={t('fields.time')}
      hint={free.isOffline ? t('book.unchecked') : undefined}
      options={times.map(value => ({value, label: timeOfDay(value)}))}
    />
  );
};

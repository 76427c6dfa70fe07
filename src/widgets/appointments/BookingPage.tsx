import {StyleSheet} from 'react-native';

import {shiftDate} from '../../../contract/rules/calendar';
import {worksOn} from '../../../contract/rules/hours/sittings';
import {SELF_BOOKING_DAYS} from '../../../contract/rules/hours/slots';
import type {Slot} from '../../../contract/schemas/appointments';
import type {ClinicDoctor} from '../../../contract/schemas/clinics';
import {useToday} from '../../features/clock/useClock';
import {type ApiError, toApiError} from '../../features/http/apiError';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useMember} from '../../features/session/useSession';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormFooter} from '../forms/FormFooter';
import {FormTextField} from '../forms/FormTextField';
import {useLeaveGuard} from '../forms/useLeaveGuard';
import {BookedChips} from './BookedChips';
import {DayPicker} from './DayPicker';
import {SlotField} from './SlotField';
import {type Booking, useBookingForm} from './useBookingForm';

type BookingPageProps = {
  booking: Booking;
  /** Those who have hours. */
  doctors: ClinicDoctor[];
  /** Why the same booking was refused while it waited on the device. */
  refusal?: ApiError;
};

export const BookingPage = ({booking, doctors, refusal}: BookingPageProps) => {
  const {t} = useTranslation(['appointments', 'followUps']);
  const formats = useFormats();
  const navigation = useAppNavigation();
  const today = useToday();
  const isPatient = useMember()?.role === 'patient';
  const form = useBookingForm(booking, () => leave(navigation.goBack));
  const leave = useLeaveGuard(form, Boolean(form.formState.dirtyFields.note));
  const {patient, current} = booking;
  const [doctorId, date, time] = form.watch(['doctorId', 'date', 'time']);
  const doctor = doctors.find(({id}) => id === doctorId);
  const earlierRefusal = form.isDirty ? undefined : refusal;
  const nearest = (toApiError(form.problem ?? earlierRefusal).nearest ?? []) as Slot[];
  const verb = current ? 'move' : 'book';

  const choose = (place: Partial<Booking['start']>) => {
    form.setValues({time: '', ...place}, {shouldDirty: true});
    form.clearErrors();
    form.setProblem(undefined);
  };

  return (
    <ScrollScreen
      width="form"
      title={t(`actions.${verb}`)}
      subtitle={current ? `${patient.name} · ${formats.slot(current)}` : patient.name}
      footer={
        <>
          <ProblemNotice problem={form.problem ? undefined : earlierRefusal} />
          {nearest.length > 0 && !time && (
            <>
              <Text aria-hidden tone="secondary">
                {t('book.nearest')}
              </Text>
              <ChipRow role="group" aria-label={t('book.nearest')}>
                {nearest.map(slot => (
                  <Chip
                    key={slot.date + slot.time}
                    isCompact
                    tone="accent"
                    label={slot.date === date ? formats.timeOfDay(slot.time) : formats.slot(slot)}
                    onPress={() => choose(slot)}
                  />
                ))}
              </ChipRow>
            </>
          )}
          <FormFooter
            form={time && nearest.length > 0 ? {...form, problem: undefined} : form}
            submitLabel={
              time ? t(`book.${verb}At`, {when: formats.slot({date, time})}) : t(`actions.${verb}`)
            }
          />
        </>
      }>
      <Card variant="form" style={styles.card}>
        {!current && <BookedChips patientId={patient.id} />}
        <ChoiceChips
          isCompact
          label={t('fields.doctor')}
          options={doctors.map(({id, displayName}) => ({value: id, label: displayName}))}
          value={doctorId}
          onChange={id => id !== doctorId && choose({doctorId: id})}
        />
        <DayPicker
          value={date}
          min={today}
          max={isPatient ? shiftDate(today, SELF_BOOKING_DAYS) : undefined}
          hasSitting={day => worksOn(doctor?.hours, day)}
          onChange={day => day !== date && choose({date: day})}
        />
        {doctor && <SlotField form={form} doctor={doctor} date={date} />}
        {!current && !isPatient && (
          <FormTextField
            form={form}
            name="note"
            label={t('followUps:fields.note')}
            hint={t('followUps:fields.noteHint')}
          />
        )}
      </Card>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({card: {gap: space.md}});

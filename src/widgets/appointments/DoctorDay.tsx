import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {sittingsOn} from '../../../contract/rules/hours/sittings';
import type {ClinicDoctor} from '../../../contract/schemas/clinics';
import type {ShownAppointment} from '../../features/api/appointments/useAppointments';
import {useFreeTimes} from '../../features/api/appointments/useFreeTimes';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {Text} from '../../shared/ui/Text';
import {useScreenfulFirst} from '../../shared/ui/useScreenfulFirst';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AppointmentRow} from './AppointmentRow';
import {slotChipStyle} from './slotChipStyle';
import {useDayText} from './useDayText';

const BOOKED_AT_FIRST = 4;

type DoctorDayProps = {
  doctor: ClinicDoctor & {hasLeft?: boolean};
  date: string;
  /** In order of time. */
  booked: ShownAppointment[];
  onChoose: (appointment: ShownAppointment) => void;
  style?: StyleProp<ViewStyle>;
};

/** One doctor's page of the diary: the appointments, with the free slots between them. */
export const DoctorDay = ({doctor, date, booked, onChoose, style}: DoctorDayProps) => {
  const {t} = useTranslation(['appointments', 'common']);
  const {timeOfDay} = useFormats();
  const {listSittings, whyNoSlot} = useDayText();
  const navigation = useAppNavigation();
  const {items: free, isLoading} = useFreeTimes(doctor, date, booked);
  const {id: doctorId, displayName, hours} = doctor;
  const shown = useScreenfulFirst(booked, BOOKED_AT_FIRST);

  const renderFree = (after = '', before = '24:00') => {
    const times = free?.filter(time => after < time && time < before) ?? [];
    return (
      times.length > 0 && (
        <ChipRow key={`free ${after}`} style={styles.block}>
          {times.map(time => (
            <Chip
              key={time}
              isCompact
              tone="accent"
              label={timeOfDay(time)}
              accessibilityLabel={t('book.bookAt', {when: timeOfDay(time)})}
              onPress={() => navigation.navigate('BookFor', {doctorId, date, time})}
              style={slotChipStyle}
            />
          ))}
        </ChipRow>
      )
    );
  };

  return (
    <GroupedCard
      role="region"
      aria-label={displayName}
      variant="rows"
      caption={[displayName, listSittings(sittingsOn(hours, date))].filter(Boolean)}
      style={style}>
      {renderFree(undefined, booked[0]?.time)}
      {shown.flatMap((appointment, index) => [
        <AppointmentRow
          key={appointment.id}
          appointment={appointment}
          doctor={doctor.hasLeft ? undefined : doctor}
          onPress={() => onChoose(appointment)}
        />,
        renderFree(appointment.time, booked[index + 1]?.time),
      ])}
      {booked.length === 0 && !free?.length && (
        <Text tone="secondary" isCentred style={styles.empty}>
          {isLoading ? t('common:states.loading') : whyNoSlot(hours, date)}
        </Text>
      )}
    </GroupedCard>
  );
};

const styles = StyleSheet.create({block: {padding: space.gutter}, empty: {padding: space.xxl}});

import {memo, useState} from 'react';
import Clock from 'lucide-react-native/icons/clock';
import {ScrollView, StyleSheet, View} from 'react-native';

import {sittingsOn} from '../../../contract/rules/hours/sittings';
import type {Appointment} from '../../../contract/schemas/appointments';
import {useAppointments} from '../../features/api/appointments/useAppointments';
import {useClinic} from '../../features/api/clinic/useClinic';
import {useToday} from '../../features/clock/useClock';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {AfterPaint} from '../../shared/ui/AfterPaint';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {StaleBanner} from '../../shared/ui/lists/StaleBanner';
import {useRefreshControl} from '../../shared/ui/lists/useRefreshControl';
import {Notice} from '../../shared/ui/Notice';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AppointmentMenu} from './AppointmentMenu';
import {DayPicker} from './DayPicker';
import {DoctorDay} from './DoctorDay';

const MIN_COLUMN_WIDTH = 340;

/** The appointment diary, a day at a time. */
export const DayView = memo(() => {
  const {t} = useTranslation('appointments');
  const navigation = useAppNavigation();
  const {isWide} = useLayout();
  const today = useToday();
  const [date = today, setDate] = useState<string>();
  const [chosen, setChosen] = useState<Appointment>();
  const source = useAppointments({date});
  const refreshControl = useRefreshControl(source.refresh);
  const doctors = useClinic()?.doctors ?? [];
  const former = source.known
    .filter(({doctorId}) => !doctors.some(({id}) => id === doctorId))
    .map(
      ({doctorId: id, doctorName}) => [id, {id, displayName: doctorName, hasLeft: true}] as const,
    );
  const columns = [...doctors.filter(({hours}) => hours), ...new Map(former).values()];

  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <Card style={styles.picker}>
        <DayPicker
          value={date}
          onChange={day => setDate(day === today ? undefined : day)}
          hasSitting={day => doctors.some(({hours}) => sittingsOn(hours, day).length > 0)}
        />
      </Card>
      {source.items && <StaleBanner source={source} />}
      {!source.items && source.isOffline && (
        <Gutter>
          <Notice tone="warning" text={t('dayNotSaved')} />
        </Gutter>
      )}
      {source.items || source.isOffline ? (
        <View style={[styles.columns, isWide && styles.sideBySide]}>
          {columns.map((doctor, index) => (
            // On a phone the doctors are stacked.
            <AfterPaint key={doctor.id} isAtOnce={isWide || index === 0}>
              <DoctorDay
                doctor={doctor}
                date={date}
                booked={source.known.filter(({doctorId}) => doctorId === doctor.id)}
                onChoose={setChosen}
                style={isWide && styles.column}
              />
            </AfterPaint>
          ))}
        </View>
      ) : (
        <NotLoaded source={source} />
      )}
      <Button
        variant="link"
        icon={Clock}
        label={t('hours.title')}
        onPress={() => navigation.navigate('Hours')}
      />
      <AppointmentMenu appointment={chosen} onClose={() => setChosen(undefined)} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {gap: space.md, paddingBottom: space.xl},
  picker: {padding: space.gutter},
  columns: {gap: space.md},
  sideBySide: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start'},
  column: {flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH},
});

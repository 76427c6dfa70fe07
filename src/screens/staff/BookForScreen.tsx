import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import type {Patient} from '../../../contract/schemas/patients';
import {useFormats} from '../../features/localisation/useFormats';
import type {RouteProps} from '../../features/navigation/routes';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {Screen} from '../../shared/ui/screen/Screen';
import {SectionHeading} from '../../shared/ui/SectionHeading';
import {SegmentedTabs} from '../../shared/ui/SegmentedTabs';
import {readSlotParams} from '../../widgets/appointments/readSlotParams';
import {useLeaveGuard} from '../../widgets/forms/useLeaveGuard';
import {useReopen} from '../../widgets/forms/useReopen';
import {PatientPicker} from '../../widgets/patients/PatientPicker';
import {RegistrationForm} from '../../widgets/patients/RegistrationForm';
import {useRegistration} from '../../widgets/patients/useRegistration';

const PANES = ['known', 'new'] as const;

/** Finds or registers the person whom a free slot is for. */
export const BookForScreen = ({navigation, route: {params}}: RouteProps<'BookFor'>) => {
  const {t} = useTranslation(['appointments', 'queue']);
  const {slot} = useFormats();
  const {hasTwoPanes} = useLayout();
  const [pane, setPane] = useState<(typeof PANES)[number]>('known');
  const {date, time} = readSlotParams(params);

  const handleChosen = ({id}: Patient): void =>
    leave(() => navigation.replace('Book', {...params, patientId: id}));

  const registration = useRegistration(handleChosen);
  const leave = useLeaveGuard(registration.form);
  useReopen(['registration'], () => setPane('new'));

  const handleRegister = (typed: string) => {
    void registration.startFrom(typed);
    setPane('new');
  };

  return (
    <Screen
      title={t('book.forWhom')}
      subtitle={date && slot({date, time})}
      width={hasTwoPanes ? 'full' : 'form'}>
      {!hasTwoPanes && (
        <Gutter style={styles.tabs}>
          <SegmentedTabs
            options={PANES.map(value => ({value, label: t(`queue:checkIn.${value}`)}))}
            value={pane}
            onChange={setPane}
          />
        </Gutter>
      )}
      <View style={styles.panes}>
        {(hasTwoPanes || pane === 'known') && (
          <View style={styles.pane}>
            {hasTwoPanes && <SectionHeading title={t('queue:checkIn.known')} />}
            <PatientPicker
              onPick={patient =>
                registration.isAbout(patient) ? registration.pick(patient) : handleChosen(patient)
              }
              onRegister={handleRegister}
            />
          </View>
        )}
        {(hasTwoPanes || pane === 'new') && (
          <View style={styles.pane}>
            {hasTwoPanes && <SectionHeading title={t('queue:checkIn.new')} />}
            <RegistrationForm
              key={pane}
              autoFocus={pane === 'new'}
              registration={registration}
              submitLabel={t('book.register')}
            />
          </View>
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: {paddingBottom: space.gutter},
  pane: {flex: 1},
  panes: {flex: 1, flexDirection: 'row', gap: space.xl},
});

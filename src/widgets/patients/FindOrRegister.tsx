import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Patient} from '../../../contract/schemas/patients';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {SectionHeading} from '../../shared/ui/SectionHeading';
import {SegmentedTabs} from '../../shared/ui/SegmentedTabs';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useReopen} from '../forms/useReopen';
import {PatientPicker} from './PatientPicker';
import {RegistrationForm} from './RegistrationForm';
import type {useRegistration} from './useRegistration';

const PANES = ['known', 'new'] as const;

type FindOrRegisterProps = {
  registration: ReturnType<typeof useRegistration>;
  submitLabel: string;
  onPick: (patient: Patient) => unknown;
  renderActions?: (patient: Patient) => ReactNode;
  header?: ReactNode;
  /** More fields for the registration form. */
  children?: ReactNode;
};

/** The patient search and the registration form: side by side where there is room, or else as tabs. */
export const FindOrRegister = ({
  registration,
  submitLabel,
  onPick,
  renderActions,
  header,
  children,
}: FindOrRegisterProps) => {
  const {t} = useTranslation('queue');
  const {hasTwoPanes} = useLayout();
  const [pane, setPane] = useState<(typeof PANES)[number]>('known');
  useReopen(['registration'], () => setPane('new'));

  // What was typed for this person goes onto their record, whichever list they are picked from.
  const handlePick = (patient: Patient) =>
    registration.isAbout(patient) ? registration.pick(patient) : onPick(patient);

  const handleRegister = (typed: string) => {
    void registration.startFrom(typed);
    setPane('new');
  };

  return (
    <>
      <Gutter style={styles.choices}>
        {header}
        {!hasTwoPanes && (
          <SegmentedTabs
            options={PANES.map(value => ({value, label: t(`checkIn.${value}`)}))}
            value={pane}
            onChange={setPane}
          />
        )}
      </Gutter>
      <View style={styles.panes}>
        {(hasTwoPanes || pane === 'known') && (
          <View style={styles.pane}>
            {hasTwoPanes && <SectionHeading title={t('checkIn.known')} />}
            <PatientPicker
              onPick={handlePick}
              onRegister={handleRegister}
              renderActions={renderActions}
            />
          </View>
        )}
        {(hasTwoPanes || pane === 'new') && (
          <View style={styles.pane}>
            {hasTwoPanes && <SectionHeading title={t('checkIn.new')} />}
            <RegistrationForm
              key={pane}
              autoFocus={pane === 'new'}
              registration={registration}
              submitLabel={submitLabel}>
              {children}
            </RegistrationForm>
          </View>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  choices: {gap: space.sm, paddingBottom: space.gutter},
  pane: {flex: 1},
  panes: {flex: 1, flexDirection: 'row', gap: space.xl},
});

import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {latestOfDay} from '../../../contract/rules/visits/latestOfDay';
import type {Patient} from '../../../contract/schemas/patients';
import {useFollowUps} from '../../features/api/followUps/useFollowUps';
import type {PatientPast} from '../../features/api/prescriptions/usePatientPast';
import {useToday} from '../../features/clock/useClock';
import {formatPhone} from '../../features/localisation/formatPhone';
import {useFormats} from '../../features/localisation/useFormats';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Chip} from '../../shared/ui/Chip';
import {Text} from '../../shared/ui/Text';
import {AllergySheet} from '../patients/AllergySheet';
import {useVitalsText} from '../vitals/useVitalsText';

const ALLERGY_CHIPS = {
  listed: {tone: 'danger', icon: TriangleAlert},
  noneKnown: {tone: 'neutral', icon: Check},
  notAsked: {tone: 'warning', icon: CircleQuestionMark},
} as const;

type PatientHeaderProps = {patient: Patient; past: PatientPast; showsContact?: boolean};

const Fact = ({label, value}: {label: string; value: string | number}) => (
  <Text style={styles.fact}>
    <Text tone="secondary">{`${label}: `}</Text>
    {value}
  </Text>
);

const FollowUpFact = ({patientId}: {patientId: string}) => {
  const {t} = useTranslation('followUps');
  const {day} = useFormats();
  const today = useToday();
  const dates = useFollowUps({view: 'active', patientId}).known.map(({dueDate}) =>
    day(dueDate, today),
  );
  return dates.length > 0 && <Fact label={t('title')} value={dates.join(' · ')} />;
};

/** Allergies, weight, today's vitals and current medicines. The name and age are in the screen's title. */
export const PatientHeader = memo(({patient, past, showsContact = false}: PatientHeaderProps) => {
  const {t} = useTranslation('records');
  const formats = useFormats();
  const today = useToday();
  const describeVitals = useVitalsText();
  const {history, runningCourses, vitals, weighing} = past;
  const running = runningCourses.map(course => course.name);
  const [isEditing, setIsEditing] = useState(false);
  const {allergies, allergiesAsked, lastVisitDate} = patient;
  const emptyState = allergiesAsked ? 'noneKnown' : 'notAsked';
  const isHistoryMissing = !history.items && !history.isLoading;
  const runningText = [...running, ...(isHistoryMissing ? [t('header.runningUnknown')] : [])].join(
    ', ',
  );

  return (
    <Card style={styles.card}>
      <Chip
        {...ALLERGY_CHIPS[allergies.length > 0 ? 'listed' : emptyState]}
        isCompact
        label={t('header.allergies', {list: allergies.join(', ') || t(`header.${emptyState}`)})}
        trailingIcon={Pencil}
        onPress={() => setIsEditing(true)}
        style={styles.allergies}
      />
      <View style={styles.facts}>
        <Fact
          label={t('header.lastVisit')}
          value={lastVisitDate ? formats.day(lastVisitDate, today) : t('header.noVisit')}
        />
        {weighing && (
          <Fact
            label={t('vitals.weight')}
            value={`${t('vitals.kg', {value: weighing.weightKg})} (${formats.day(weighing.date, today)})`}
          />
        )}
        {describeVitals({...latestOfDay(vitals, today), weightKg: null}).map(figure => (
          <Fact key={figure.label} {...figure} />
        ))}
        {!!runningText && <Fact label={t('header.running')} value={runningText} />}
        {showsContact && <FollowUpFact patientId={patient.id} />}
        {showsContact && !!patient.phone && (
          <Fact label={t('header.phone')} value={formatPhone(patient.phone)} />
        )}
        {showsContact && !!patient.address && (
          <Fact label={t('header.address')} value={patient.address} />
        )}
      </View>
      {isEditing && <AllergySheet patient={patient} onClose={() => setIsEditing(false)} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: space.sm, padding: space.gutter},
  allergies: {alignSelf: 'flex-start'},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.xs,
    paddingHorizontal: space.sm,
    paddingBottom: space.xs,
  },
  fact: {maxWidth: '100%'},
});

import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Patient} from '../../../contract/schemas/patients';
import {useFollowUps} from '../../features/api/followUps/useFollowUps';
import type {DraftCheck} from '../../features/api/chart/useDraftCheck';
import type {PatientPast} from '../../features/api/chart/usePatientPast';
import {useToday} from '../../features/clock/useClock';
import {formatPhone} from '../../features/localisation/formatPhone';
import {useFormats} from '../../features/localisation/useFormats';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {BookedChips} from '../appointments/BookedChips';
import {ConditionChips} from '../chart/ConditionChips';
import {MedicinesSummary} from '../chart/MedicinesSummary';
import type {Continuing} from '../chart/useContinueMedicines';
import {useKeptSheet} from '../forms/useReopen';
import {AllergySheet} from '../patients/AllergySheet';
import {DeathNotice} from '../patients/DeathNotice';
import {TodaysVitals} from '../vitals/TodaysVitals';
import {ResultAlerts} from './ResultAlerts';

const ALLERGY_CHIPS = {
  listed: {tone: 'danger', icon: TriangleAlert},
  noneKnown: {tone: 'neutral', icon: Check},
  notAsked: {tone: 'warning', icon: CircleQuestionMark},
} as const;

type PatientHeaderProps = {
  patient: Patient;
  past: PatientPast;
  check: DraftCheck;
  continuing?: Continuing;
  onShowMedicines: () => void;
  showsContact?: boolean;
};

const Fact = ({label, value}: {label: string; value: string}) => (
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

/** Allergies, conditions, vitals and current medicines. The name and age are in the screen's title. */
export const PatientHeader = memo((props: PatientHeaderProps) => {
  const {patient, past, showsContact = false} = props;
  const {t} = useTranslation('records');
  const formats = useFormats();
  const today = useToday();
  const {vitals, weighing} = past;
  const [isEditing, setIsEditing] = useKeptSheet(['allergies', patient.id]);
  const {allergies, allergiesAsked, lastVisitDate} = patient;
  const phones = [patient.phone, ...patient.otherPhones].filter(Boolean);
  const emptyState = allergiesAsked ? 'noneKnown' : 'notAsked';

  return (
    <Card style={styles.card}>
      {!!patient.diedOn && (
        <DeathNotice id={patient.id} name={patient.name} diedOn={patient.diedOn} />
      )}
      <ResultAlerts patient={patient} labValues={past.labValues.valid} />
      <ChipRow>
        <Chip
          {...ALLERGY_CHIPS[allergies.length > 0 ? 'listed' : emptyState]}
          isCompact
          label={t('header.allergies', {list: allergies.join(', ') || t(`header.${emptyState}`)})}
          style={styles.chip}
          onPress={() => setIsEditing(true)}
        />
        <ConditionChips patient={patient} chart={past.chart} />
      </ChipRow>
      <TodaysVitals patient={patient} vitals={vitals} />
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
        {showsContact && <FollowUpFact patientId={patient.id} />}
        {showsContact && phones.length > 0 && (
          <Fact
            label={t('header.phone')}
            value={phones.map(phone => formatPhone(phone)).join(', ')}
          />
        )}
        {showsContact && !!patient.address && (
          <Fact label={t('header.address')} value={patient.address} />
        )}
      </View>
      {showsContact && <BookedChips patientId={patient.id} />}
      <MedicinesSummary {...props} />
      {isEditing && <AllergySheet patient={patient} onClose={() => setIsEditing(false)} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: space.sm, padding: space.gutter},
  chip: {paddingHorizontal: space.gutter},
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

import Baby from 'lucide-react-native/icons/baby';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {mayBeMother} from '../../../contract/rules/chart/chartFacts';
import {breastfeedingNeedsReview, pregnancyOn} from '../../../contract/rules/chart/pregnancy';
import {ageInYears} from '../../../contract/rules/patients/age';
import type {Patient} from '../../../contract/schemas/patients';
import type {PatientPast} from '../../features/api/chart/usePatientPast';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {sizes, space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useKeptSheet} from '../forms/useReopen';
import {BreastfeedingSheet} from './BreastfeedingSheet';
import {ConditionsSheet} from './ConditionsSheet';
import {PregnancySheet} from './PregnancySheet';

const OLDEST_MOTHER_YEARS = 60;

type ConditionChipsProps = {patient: Patient; chart: PatientPast['chart']};

/** Conditions, pregnancy and breastfeeding, as chips for a row that wraps. */
export const ConditionChips = ({patient, chart}: ConditionChipsProps) => {
  const {t} = useTranslation('chart');
  const formats = useFormats();
  const today = useToday();
  const [isListOpen, setIsListOpen] = useKeptSheet(['conditions', patient.id]);
  const [isPregnancyOpen, setIsPregnancyOpen] = useKeptSheet(['pregnancy', patient.id]);
  const [isBreastfeedingOpen, setIsBreastfeedingOpen] = useState(false);
  const {pregnancyDueDate: due, breastfeedingSince: since} = patient;
  const pregnancy = due ? pregnancyOn(due, today) : undefined;
  const age = ageInYears(patient.dob, today);
  const isAsked = mayBeMother(patient.sex, age) && age < OLDEST_MOTHER_YEARS;
  const isMissing = !chart.isKnown && !chart.isLoading;
  const list = chart.conditions
    .flatMap(({text, status}) => (status === 'active' ? text : []))
    .reverse()
    .concat(isMissing ? t('conditions.notSaved') : [])
    .join(', ');
  const listTone = isMissing ? 'warning' : 'accent';

  const facts = [
    {
      name: 'pregnancy',
      label: pregnancy && t('pregnancy.chip', {count: pregnancy.weeks}),
      note: due && t('pregnancy.due', {date: formats.date(due)}),
      needsReview: pregnancy?.needsReview,
      open: () => setIsPregnancyOpen(true),
    },
    {
      name: 'breastfeeding',
      label: since && t('breastfeeding.title'),
      note: since && t('breastfeeding.yes'),
      needsReview: since && breastfeedingNeedsReview(since, today),
      open: () => setIsBreastfeedingOpen(true),
    },
  ] as const;

  const factSheets = (
    <>
      {isPregnancyOpen && (
        <PregnancySheet patient={patient} onClose={() => setIsPregnancyOpen(false)} />
      )}
      {isBreastfeedingOpen && (
        <BreastfeedingSheet patient={patient} onClose={() => setIsBreastfeedingOpen(false)} />
      )}
    </>
  );

  return (
    <>
      <Chip
        isCompact
        tone={list ? listTone : 'neutral'}
        icon={list ? HeartPulse : Plus}
        label={list || t('conditions.title')}
        accessibilityLabel={list ? t('conditions.listed', {list}) : t('conditions.add')}
        onPress={() => setIsListOpen(true)}
        style={styles.chip}
      />
      {facts.map(
        ({name, label, needsReview, open}) =>
          !!label && (
            <Chip
              key={name}
              isCompact
              tone="warning"
              icon={needsReview ? CircleQuestionMark : Baby}
              label={needsReview ? t(`${name}.still`) : label}
              onPress={open}
              style={styles.chip}
            />
          ),
      )}
      {isListOpen ? (
        <ConditionsSheet
          patient={patient}
          conditions={chart.conditions}
          moreRows={facts
            .filter(({label}) => isAsked || label)
            .map(({name, note, open}) => (
              <ListRow
                key={name}
                hasChevron
                title={t(`${name}.title`)}
                note={note || t('conditions.notRecorded')}
                onPress={open}
                style={styles.row}
              />
            ))}
          onClose={() => setIsListOpen(false)}>
          {factSheets}
        </ConditionsSheet>
      ) : (
        factSheets
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chip: {paddingHorizontal: space.gutter},
  row: {minHeight: sizes.option},
});

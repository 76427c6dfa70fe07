import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {memo, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {diagnosisList} from '../../../contract/rules/visits/textList';
import {selectTestCentres} from '../../features/api/centres/useCentres';
import {typeDiagnosis} from '../../features/api/visits/typedText';
import {changePlan, visitPlans} from '../../features/api/visits/visitPlan';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppDispatch, useAppSelector} from '../../features/redux/hooks';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {DetailText} from '../../shared/ui/DetailText';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useCentreOptions} from '../orders/useCentreOptions';
import {PrintDiagnosisBox} from '../visits/PrintDiagnosisBox';
import {RemovableChip} from '../visits/RemovableChip';
import {useTypedField, type VisitFieldProps} from '../visits/useTypedField';
import {type Referral, selectReferrals} from './sendPlan';

const Part = ({title, children}: {title: string; children: ReactNode}) => (
  <View role="group" aria-label={title} style={styles.part}>
    <DetailText style={styles.title}>{title}</DetailText>
    <ChipRow>{children}</ChipRow>
  </View>
);

const PlannedTests = ({subject, centre, tests}: Referral & {subject: VisitSubject}) => {
  const {t} = useTranslation(['prescribing', 'centres']);
  const dispatch = useAppDispatch();
  const options = useCentreOptions(useAppSelector(selectTestCentres));
  const [isChoosing, setIsChoosing] = useState(false);
  const value = centre?.id ?? null;
  const {label = '', icon} = options.find(option => option.value === value) ?? {};

  const remove = (id: string) =>
    dispatch(changePlan(subject, plan => ({tests: plan.tests.filter(test => test.id !== id)})));
  const sendTo = (centreId: string | null) =>
    dispatch(
      changePlan(subject, plan => ({
        tests: plan.tests.map(test => (tests.includes(test) ? {...test, centreId} : test)),
      })),
    );

  return (
    <Part title={t('plan.tests')}>
      {tests.map(({id, testType}) => (
        <RemovableChip key={id} label={testType} onRemove={() => remove(id)} />
      ))}
      <Chip
        isCompact
        tone="accent"
        icon={icon}
        trailingIcon={ChevronDown}
        label={label}
        accessibilityLabel={t('plan.changeCentre', {name: label})}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={t('centres:ordering.centre')}
          subtitle={tests.map(({testType}) => testType).join(', ')}
          options={options}
          value={value}
          onSelect={sendTo}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Part>
  );
};

type PlanCardProps = VisitFieldProps & {
  /** Where its own field is out of view. */
  showsDiagnosis: boolean;
};

/** What will go with the medicines, each part removable. */
export const PlanCard = memo(({showsDiagnosis, ...field}: PlanCardProps) => {
  const {t} = useTranslation(['prescribing', 'records', 'followUps']);
  const dispatch = useAppDispatch();
  const {visit, subject} = field;
  const diagnosis = useTypedField(field, 'diagnosis');
  const diagnoses = showsDiagnosis ? diagnosisList.split(diagnosis) : [];
  const referrals = useAppSelector(state => selectReferrals(state, visit.id));
  const followUp = useAppSelector(state => visitPlans.select(state, visit.id)?.followUp);
  if (diagnoses.length === 0 && referrals.length === 0 && !followUp) {
    return null;
  }

  return (
    <Card style={styles.card}>
      {diagnoses.length > 0 && (
        <Part title={t('records:notes.diagnosis')}>
          {diagnoses.map((part, index) => (
            <RemovableChip
              key={index}
              label={part}
              onRemove={() => dispatch(typeDiagnosis(visit, diagnosisList.remove(diagnosis, part)))}
            />
          ))}
          <PrintDiagnosisBox {...field} />
        </Part>
      )}
      {referrals.map(referral => (
        <PlannedTests key={referral.centre?.id ?? ''} subject={subject} {...referral} />
      ))}
      {followUp && (
        <Part title={t('plan.followUp')}>
          <RemovableChip
            label={t(`followUps:intervals.${followUp.interval}`)}
            onRemove={() => dispatch(changePlan(subject, () => ({followUp: undefined})))}
          />
        </Part>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: space.gutter, padding: space.gutter},
  part: {gap: space.xs},
  title: {paddingHorizontal: space.sm},
});

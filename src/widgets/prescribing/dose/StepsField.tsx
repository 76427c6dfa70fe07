import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {MOST_STEPS} from '../../../../contract/rules/directions/meaning/readTaper';
import type {StepFields} from '../../../../contract/rules/prescribing/doseFields';
import {asNeededOf, isSingleDose} from '../../../../contract/rules/prescribing/editTiming';
import {space} from '../../../shared/theme/metrics';
import {useLayout} from '../../../shared/theme/useLayout';
import {Chip} from '../../../shared/ui/Chip';
import {useTranslation} from '../../../shared/ui/useTranslation';
import {DaysChips} from '../DaysChips';
import {StepRow} from './StepRow';
import {TimingChips} from './TimingChips';
import type {DoseEditor} from './useDoseEditor';

/** A row for each step, over chips that fill in the row last touched. */
export const StepsField = ({editor}: {editor: DoseEditor}) => {
  const {t} = useTranslation('prescribing');
  const {isWide} = useLayout();
  const {form, values, product, offer, isVaccination, change} = editor;
  const {steps} = values;
  const [touched, setTouched] = useState(0);
  const active = Math.min(touched, steps.length - 1);
  const {frequency = '', days = ''} = steps[active] ?? {};
  const last = steps.at(-1);
  const canAddStep = last && steps.length < MOST_STEPS && !asNeededOf(last.frequency);

  const changeStep = (changes: Partial<StepFields>) =>
    change({steps: steps.map((step, index) => (index === active ? {...step, ...changes} : step))});

  const handleTiming = (next: string) =>
    changeStep({frequency: next, ...(isSingleDose(next) && {days: '1'})});

  const handleAdd = (earlier: StepFields) => {
    const timing = isSingleDose(earlier.frequency) ? {frequency: '', days: ''} : earlier;
    change({steps: [...steps, {...timing, dose: ''}]});
    setTouched(steps.length);
  };

  const rows = steps.map((step, index) => (
    <StepRow
      key={index}
      form={form}
      index={index}
      isOnly={steps.length === 1}
      isActive={index === active}
      autoFocus={
        index === active && (step.dose ? isWide && !isVaccination : offer?.kind !== 'needsWeight')
      }
      onFocus={() => setTouched(index)}
      onRemove={() => change({steps: steps.filter((_, other) => other !== index)})}
    />
  ));
  // A chip such as "3 days" would be taken for the time to the next dose.
  if (isVaccination && isSingleDose(frequency)) {
    return rows;
  }
  return (
    <>
      {rows}
      <TimingChips key={active} product={product} frequency={frequency} onChange={handleTiming} />
      <View style={styles.lastLine}>
        <View style={styles.days}>
          <DaysChips
            isSingleLine
            days={Number(days)}
            onChange={count => changeStep({days: String(count)})}
          />
        </View>
        {canAddStep && (
          <Chip
            isCompact
            tone="accent"
            icon={Plus}
            label={t('dose.then')}
            onPress={() => handleAdd(last)}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  lastLine: {flexDirection: 'row', alignItems: 'flex-start', gap: space.sm},
  days: {flex: 1},
});

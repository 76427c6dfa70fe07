import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';

import {colors} from '../../../shared/theme/colors';
import {hasLargeText} from '../../../shared/theme/largeText';
import {radii, sizes, space} from '../../../shared/theme/metrics';
import {PillInput, type PillInputProps} from '../../../shared/ui/fields/PillInput';
import {IconButton} from '../../../shared/ui/IconButton';
import {Text} from '../../../shared/ui/Text';
import {useProblemText} from '../../../shared/ui/useProblemText';
import {useTranslation} from '../../../shared/ui/useTranslation';
import {useField} from '../../forms/useField';
import type {DoseEditor} from './useDoseEditor';

type StepRowProps = {
  form: DoseEditor['form'];
  index: number;
  isOnly: boolean;
  /** The row that the chips fill in. */
  isActive: boolean;
  autoFocus: boolean;
  onFocus: () => void;
  onRemove: () => void;
};

/** One step's dose, timing and days. The first row's labels head the columns. */
export const StepRow = ({
  form,
  index,
  isOnly,
  isActive,
  autoFocus,
  onFocus,
  onRemove,
}: StepRowProps) => {
  const {t} = useTranslation('prescribing');
  const describe = useProblemText();
  const isStacked = hasLargeText();
  const step = index + 1;
  const fields = {
    dose: useField(form, `steps.${index}.dose`),
    frequency: useField(form, `steps.${index}.frequency`),
    days: useField(form, `steps.${index}.days`),
  };
  const error = fields.dose.error ?? fields.frequency.error ?? fields.days.error;

  const renderField = (name: keyof typeof fields, input: Partial<PillInputProps>) => {
    const {value, onChange, inputProps} = fields[name];
    const {error: ownError, ...bound} = inputProps;
    const label = t(`dose.${name}`);
    return (
      <View style={!isStacked && styles[name]}>
        {(index === 0 || isStacked) && (
          <Text aria-hidden style={styles.label}>
            {label}
          </Text>
        )}
        <PillInput
          {...bound}
          {...input}
          label={index === 0 ? label : t('dose.ofStep', {label, step})}
          value={String(value ?? '')}
          isInvalid={Boolean(ownError)}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={onChange}
          onFocus={onFocus}
        />
      </View>
    );
  };

  return (
    <View>
      <View style={[styles.fields, !isStacked && styles.row]}>
        {!isOnly && isActive && <View style={styles.marker} />}
        {renderField('dose', {autoFocus, selectTextOnFocus: true})}
        {renderField('frequency', {})}
        {renderField('days', {inputMode: 'numeric', selectTextOnFocus: true})}
        {!isOnly && (
          <IconButton
            icon={X}
            label={t('dose.removeStep', {step})}
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </View>
      {!!error && (
        <Text role="alert" variant="caption" tone="danger" style={styles.error}>
          {describe(error)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fields: {gap: 6},
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  label: {marginBottom: 6, marginLeft: space.md},
  dose: {flex: 2},
  frequency: {flex: 3},
  days: {width: 62},
  marker: {
    position: 'absolute',
    left: -space.sm,
    bottom: (sizes.control - sizes.icon) / 2,
    width: space.xs,
    height: sizes.icon,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  remove: {marginHorizontal: -6, marginBottom: 2},
  error: {marginTop: 2, marginHorizontal: space.md},
});

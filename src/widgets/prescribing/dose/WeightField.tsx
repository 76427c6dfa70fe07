import {StyleSheet, View} from 'react-native';

import {space} from '../../../shared/theme/metrics';
import {PillInput} from '../../../shared/ui/fields/PillInput';
import {Text} from '../../../shared/ui/Text';
import {useProblemText} from '../../../shared/ui/useProblemText';
import {useTranslation} from '../../../shared/ui/useTranslation';
import {useField} from '../../forms/useField';
import type {DoseEditor} from './useDoseEditor';

/** Asks for a child's weight. Its label is beside it, which saves a line of the editor. */
export const WeightField = ({
  editor: {form, values, item, offer, setWeight},
}: {
  editor: DoseEditor;
}) => {
  const {t} = useTranslation(['prescribing', 'records']);
  const describe = useProblemText();
  const {error, ...input} = useField(form, 'weightKg').inputProps;
  const label = t('records:vitals.fields.weightKg');

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text aria-hidden>{label}</Text>
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'secondary'}>
          {error ? describe(error) : t('dose.child.weigh')}
        </Text>
      </View>
      <PillInput
        {...input}
        label={label}
        value={values.weightKg}
        inputMode="decimal"
        isInvalid={Boolean(error)}
        autoFocus={offer?.kind === 'needsWeight' && !item.dose}
        onChangeText={setWeight}
        style={styles.input}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.gutter,
  },
  words: {flexShrink: 1, marginLeft: space.md},
  input: {width: 112},
});

import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {CODE_DIGIT_COUNT} from '../../../contract/schemas/signIn';
import {space} from '../../shared/theme/metrics';
import {CodeInput} from '../../shared/ui/fields/CodeInput';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {type BoundField, useField} from './useField';

/** A one-time code. Its last digit submits the form. */
export const FormCodeField = <Values extends FieldValues, Output>({
  form,
  name,
  label,
}: BoundField<Values, Output> & {label: string}) => {
  const {value, onChange, error} = useField(form, name);
  return (
    <View style={styles.field}>
      <CodeInput
        label={label}
        length={CODE_DIGIT_COUNT}
        value={String(value ?? '')}
        isInvalid={Boolean(error)}
        onChange={onChange}
        onComplete={form.submit}
      />
      <ProblemNotice problem={error} />
    </View>
  );
};

const styles = StyleSheet.create({field: {gap: space.md, marginBottom: space.gutter}});

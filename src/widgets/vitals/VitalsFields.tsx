import type {FieldPath, FieldValues} from 'react-hook-form';

import type {Measure} from '../../../contract/schemas/visits';
import {FieldPair} from '../../shared/ui/fields/FieldPair';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormNumberField} from '../forms/FormNumberField';
import type {AppForm} from '../forms/useAppForm';

const FIELD_PAIRS: Measure[][] = [
  ['weightKg', 'heightCm'],
  ['systolic', 'diastolic'],
  ['pulse', 'spo2'],
  ['temperature', 'sugar'],
];
const DECIMALS: Measure[] = ['weightKg', 'heightCm', 'temperature'];

type VitalsFieldsProps<Values extends FieldValues, Output> = {
  form: AppForm<Values, Output>;
  pathOf: (measure: Measure) => FieldPath<Values>;
  autoFocus?: boolean;
};

export const VitalsFields = <Values extends FieldValues, Output>({
  form,
  pathOf,
  autoFocus,
}: VitalsFieldsProps<Values, Output>) => {
  const {t} = useTranslation('records');
  return FIELD_PAIRS.map(pair => (
    <FieldPair key={pair[0]}>
      {pair.map(measure => (
        <FormNumberField
          key={measure}
          form={form}
          name={pathOf(measure)}
          label={t(`vitals.fields.${measure}`)}
          kind={DECIMALS.includes(measure) ? 'decimal' : 'integer'}
          autoFocus={autoFocus && measure === 'weightKg'}
        />
      ))}
    </FieldPair>
  ));
};

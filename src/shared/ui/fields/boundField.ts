import type {Control, FieldPath, FieldValues} from 'react-hook-form';

/** What ties a field to a react-hook-form form. */
export type BoundField<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

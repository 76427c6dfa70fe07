import {useState} from 'react';
import {type DefaultValues, type FieldPath, type FieldValues, useForm} from 'react-hook-form';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ZodType} from 'zod';

import {type ApiError, toApiError} from '../http/apiError';
import {useLockedPress} from '../../shared/ui/useLockedPress';

export type RequestState = {
  submit: () => void;
  isBusy: boolean;
  isDirty: boolean;
  problem?: ApiError;
};

/** A form that the server answers. A refusal shows beside its field, and what was typed stays. */
export const useRequestForm = <Values extends FieldValues, Output>(
  schema: ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values> & object>,
  request: (values: Output) => unknown,
) => {
  const [problem, setProblem] = useState<ApiError>();
  const {control, handleSubmit, setError, setValue, formState} = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const {handlePress, isRunning} = useLockedPress(
    handleSubmit(async values => {
      setProblem(undefined);
      try {
        await request(values);
      } catch (error) {
        const refusal = toApiError(error);
        if (refusal.field && refusal.field in defaultValues && !refusal.values) {
          setError(
            refusal.field as FieldPath<Values>,
            {message: refusal.code},
            {shouldFocus: true},
          );
        } else {
          setProblem(refusal);
        }
      }
    }),
  );
  return {
    control,
    setValue,
    problem,
    submit: handlePress,
    isBusy: isRunning,
    isDirty: formState.isDirty,
  };
};

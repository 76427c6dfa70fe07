import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports
import {type DefaultValues, type FieldPath, type FieldValues, useForm} from 'react-hook-form';
import type {ZodType} from 'zod';

import {readProblem} from '../../../contract/problems/problems';
import {toApiError} from '../../features/http/apiError';
import {useLockedPress} from '../../shared/ui/useLockedPress';
import type {ShownProblem} from '../../shared/ui/useProblemText';

type AppFormOptions<Values, Output> = {
  schema: ZodType<Output, Values>;
  /** Must name every field, if only as `undefined`, or the form counts as changed from the start. */
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** If it throws, the form shows the error and keeps its values. */
  onSubmit: (values: Output) => unknown;
  /** Called after `onSubmit`, or an action given to `run`, has succeeded. */
  onSuccess?: () => void;
};

/** What a form's frame and buttons need. */
export type FormStatus = {
  submit: () => void;
  isBusy: boolean;
  isDirty: boolean;
  /** An error that no field shows. */
  problem?: ShownProblem;
};

export type AppForm<Values extends FieldValues, Output> = ReturnType<
  typeof useAppForm<Values, Output>
>;

/** Builds every form in the app: react-hook-form's methods, with validation and submitting. */
export const useAppForm = <Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  onSuccess,
}: AppFormOptions<Values, Output>) => {
  const {handleSubmit, ...form} = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const [problem, setProblem] = useState<ShownProblem>();
  const [fieldsShowingErrors] = useState(() => new Set<string>());
  const {errors, isDirty} = form.formState;

  /** Runs another way to finish the form, such as Remove, without validating. */
  const run = async (action: () => unknown) => {
    setProblem(undefined);
    try {
      await action();
      onSuccess?.();
    } catch (thrown) {
      const error = toApiError(thrown);
      if (error.field && fieldsShowingErrors.has(error.field) && !error.values) {
        form.setError(error.field as FieldPath<Values>, {message: error.code}, {shouldFocus: true});
      } else {
        setProblem(error);
      }
    }
  };

  const {handlePress: submit, isRunning: isBusy} = useLockedPress(
    handleSubmit(
      values => run(() => onSubmit(values)),
      () => setProblem(undefined),
    ),
  );

  const unshown = Object.entries(errors).find(([name]) => !fieldsShowingErrors.has(name))?.[1];
  const status: FormStatus = {
    submit,
    isBusy,
    isDirty,
    problem:
      problem ?? (typeof unshown?.message === 'string' ? readProblem(unshown.message) : undefined),
  };
  return {...form, ...status, run, setProblem, fieldsShowingErrors};
};

import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports
import {type DefaultValues, type FieldPath, type FieldValues, get, useForm} from 'react-hook-form';
import type {ZodType} from 'zod';

import {readProblem} from '../../../contract/problems/problems';
import {toApiError} from '../../features/http/apiError';
import {useLockedPress} from '../../shared/ui/useLockedPress';
import type {ShownProblem} from '../../shared/ui/useProblemText';
import {type Keep, useKeptValues} from './useKeptValues';

/** What `onSubmit` returns if it asked a question and the user went back. */
export const NOT_SUBMITTED = Symbol('not submitted');

type ShownField = {reveal: () => void; isSecret: boolean};

type AppFormOptions<Values, Output> = {
  schema: ZodType<Output, Values>;
  /** Must name every field, if only as `undefined`, or the form counts as changed from the start. */
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** How it is kept across a lock and a restart. `false` is for sign-in details and filters. */
  keep: Keep | false;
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
  /** When the values that it opened with were typed. */
  restoredFrom?: string;
  /** What the record has gained since then, and saving would replace. */
  conflicts: unknown[];
  reset: () => void;
  /** Drops the kept copy, on the user's word. */
  forget: () => void;
};

export type AppForm<Values extends FieldValues, Output> = ReturnType<
  typeof useAppForm<Values, Output>
>;

/** Each error's message by its field's path, such as `steps.0.days`. */
const listErrors = (errors: object, prefix = ''): {path: string; message: string}[] =>
  Object.entries(errors).flatMap(([name, error]) =>
    typeof error?.message === 'string'
      ? {path: prefix + name, message: error.message}
      : listErrors(error ?? {}, `${prefix}${name}.`),
  );

/** Builds every form in the app: react-hook-form's methods, with validation and submitting. */
export const useAppForm = <Values extends FieldValues, Output>({
  schema,
  defaultValues,
  keep,
  onSubmit,
  onSuccess,
}: AppFormOptions<Values, Output>) => {
  const {handleSubmit, ...form} = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const [problem, setProblem] = useState<ShownProblem>();
  const [shownFields] = useState(() => new Map<string, ShownField>());
  const {errors, isDirty} = form.formState;
  const {restoredFrom, conflicts, forget, handOver, keepAgain} = useKeptValues(
    form,
    defaultValues,
    keep,
    () => [...shownFields.values()].some(field => field.isSecret),
  );

  /** Runs another way to finish the form, such as Remove, without validating. */
  const run = async (action: () => unknown) => {
    setProblem(undefined);
    try {
      if ((await handOver(action)) === NOT_SUBMITTED) {
        keepAgain();
        return;
      }
      forget();
      onSuccess?.();
    } catch (thrown) {
      keepAgain();
      const error = toApiError(thrown);
      const field = shownFields.get(error.field ?? '');
      if (field && !error.values) {
        form.setError(error.field as FieldPath<Values>, {message: error.code}, {shouldFocus: true});
        field.reveal();
      } else {
        setProblem(error);
      }
    }
  };

  const {handlePress: submit, isRunning: isBusy} = useLockedPress(
    handleSubmit(
      values => run(() => onSubmit(values)),
      found => {
        setProblem(undefined);
        [...shownFields].find(([path]) => get(found, path))?.[1].reveal();
      },
    ),
  );

  const unshown = listErrors(errors).find(({path}) => !shownFields.has(path));
  const status: Omit<FormStatus, 'reset'> = {
    submit,
    isBusy,
    isDirty,
    problem: problem ?? (unshown && readProblem(unshown.message)),
    restoredFrom,
    conflicts,
    forget,
  };
  return {...form, ...status, run, setProblem, shownFields};
};

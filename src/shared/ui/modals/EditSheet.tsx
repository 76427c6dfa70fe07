import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ZodType} from 'zod';

import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {FormTextField} from '../fields/FormTextField';
import type {TextFieldProps} from '../fields/TextField';
import {ProblemNotice} from '../ProblemNotice';
import {useLockedPress} from '../useLockedPress';
import type {ShownProblem} from '../useProblemText';
import {Sheet} from './Sheet';

type EditSheetProps<Value> = {
  isOpen?: boolean;
  onClose: () => void;
  title: string;
  label: string;
  initialText?: string | null;
  /** The rule for this one value, such as `schema.shape.name`. */
  schema: ZodType<Value>;
  /** Turns the text into what the schema takes, such as `Number`. */
  fromText?: (text: string) => unknown;
  /** The sheet closes when this resolves. If it rejects, the problem shows and the text stays. */
  onSave: (value: Value) => unknown;
  saveLabel?: string;
  field?: Partial<Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>>;
};

const OpenEditSheet = <Value,>({
  onClose,
  title,
  label,
  initialText,
  schema,
  fromText = String,
  onSave,
  saveLabel,
  field,
}: EditSheetProps<Value>) => {
  const {t} = useTranslation();
  const [problem, setProblem] = useState<ShownProblem>();
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {text: initialText ?? ''},
  });

  const {handlePress: handleSave, isRunning} = useLockedPress(
    handleSubmit(async ({text}) => {
      const parsed = schema.safeParse(fromText(text));
      if (!parsed.success) {
        setError('text', {message: parsed.error.issues[0]?.message}, {shouldFocus: true});
        return;
      }
      try {
        await onSave(parsed.data);
        onClose();
      } catch (error) {
        setProblem(error as ShownProblem);
      }
    }),
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={
        <ButtonRow>
          <Button variant="grey" label={t('actions.cancel')} onPress={onClose} />
          <Button label={saveLabel ?? t('actions.save')} isBusy={isRunning} onPress={handleSave} />
        </ButtonRow>
      }>
      <FormTextField
        autoFocus
        label={label}
        onSubmitEditing={field?.multiline ? undefined : handleSave}
        {...field}
        control={control}
        name="text"
      />
      <ProblemNotice problem={problem} />
    </Sheet>
  );
};

/** Edits one value. It starts afresh from `initialText` each time that it opens. */
export const EditSheet = <Value,>({isOpen = true, ...sheet}: EditSheetProps<Value>) =>
  isOpen && <OpenEditSheet {...sheet} />;

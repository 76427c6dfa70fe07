import {useForm} from 'react-hook-form';
import type {ZodType} from 'zod';

import {FormTextField} from '../fields/FormTextField';
import type {TextFieldProps} from '../fields/TextField';
import {useLockedPress} from '../useLockedPress';
import {useSaving} from '../useSaving';
import {FormSheet} from './FormSheet';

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
  const {problem, closeAfter} = useSaving(onClose);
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
      await closeAfter(Promise.resolve(parsed.data).then(onSave));
    }),
  );

  return (
    <FormSheet
      title={title}
      onClose={onClose}
      submitLabel={saveLabel}
      form={{submit: handleSave, isBusy: isRunning, isDirty: formState.isDirty, problem}}>
      <FormTextField
        autoFocus
        label={label}
        onSubmitEditing={field?.multiline ? undefined : handleSave}
        {...field}
        control={control}
        name="text"
      />
    </FormSheet>
  );
};

/** Edits one value. It starts afresh from `initialText` each time that it opens. */
export const EditSheet = <Value,>({isOpen = true, ...sheet}: EditSheetProps<Value>) =>
  isOpen && <OpenEditSheet {...sheet} />;

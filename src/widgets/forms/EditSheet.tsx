import * as z from 'zod';

import type {TextFieldProps} from '../../shared/ui/fields/TextField';
import {FormSheet} from './FormSheet';
import {FormTextField} from './FormTextField';
import {useAppForm} from './useAppForm';
import type {Keep} from './useKeptValues';

type EditSheetProps<Value> = {
  isOpen?: boolean;
  onClose: () => void;
  title: string;
  label: string;
  /** `false` for a password or a code. */
  keep: Omit<Keep, 'title'> | false;
  initialText?: string | null;
  /** The rule for this one value, such as `schema.shape.name`. */
  schema: z.ZodType<Value>;
  /** Turns the text into what the schema takes, such as `Number`. */
  fromText?: (text: string) => unknown;
  /** The sheet closes when this resolves. If it rejects, the problem shows and the text stays. */
  onSave: (value: Value) => unknown;
  saveLabel?: string;
  field?: Partial<Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText' | 'error'>>;
};

const OpenEditSheet = <Value,>({
  onClose,
  title,
  label,
  keep,
  initialText,
  schema,
  fromText = String,
  onSave,
  saveLabel,
  field,
}: EditSheetProps<Value>) => {
  const form = useAppForm({
    schema: z.object({text: z.string().transform(fromText).pipe(schema)}),
    defaultValues: {text: initialText ?? ''},
    keep: keep && {...keep, title},
    onSubmit: ({text}) => onSave(text),
    onSuccess: onClose,
  });

  return (
    <FormSheet title={title} form={form} submitLabel={saveLabel} onClose={onClose}>
      <FormTextField autoFocus label={label} {...field} form={form} name="text" />
    </FormSheet>
  );
};

/** Edits one value. It resets to `initialText` each time that it opens. */
export const EditSheet = <Value,>({isOpen = true, ...sheet}: EditSheetProps<Value>) =>
  isOpen && <OpenEditSheet {...sheet} />;

import type {ZodType} from 'zod';

import type {FormId} from '../../features/drafts/keptForms';
import type {TextFieldProps} from '../../shared/ui/fields/TextField';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {EditSheet} from './EditSheet';
import {useKeptSheet} from './useReopen';

type EditableRowProps<Value> = {
  formId: FormId;
  label: string;
  value: string | null;
  schema: ZodType<Value>;
  field?: Pick<TextFieldProps, 'kind' | 'multiline' | 'hint'>;
  onSave: (value: Value) => unknown;
};

/** A label over its value, edited in a small sheet. */
export const EditableRow = <Value,>({formId, label, value, ...sheet}: EditableRowProps<Value>) => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useKeptSheet(formId);
  return (
    <>
      <SettingsRow
        label={label}
        value={value}
        placeholder={t('states.notSet')}
        onPress={() => setIsOpen(true)}
      />
      <EditSheet
        {...sheet}
        isOpen={isOpen}
        title={label}
        label={label}
        keep={{id: formId}}
        initialText={value}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

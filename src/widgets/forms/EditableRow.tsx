import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ZodType} from 'zod';

import type {TextFieldProps} from '../../shared/ui/fields/TextField';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {EditSheet} from './EditSheet';

type EditableRowProps<Value> = {
  label: string;
  value: string | null;
  schema: ZodType<Value>;
  field?: Pick<TextFieldProps, 'kind' | 'multiline' | 'hint'>;
  onSave: (value: Value) => unknown;
};

/** A label over its value, edited in a small sheet. */
export const EditableRow = <Value,>({label, value, ...sheet}: EditableRowProps<Value>) => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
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
        initialText={value}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

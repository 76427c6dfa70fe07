import {useState} from 'react';

import {
  amendVisitForm,
  type ListedVisit,
  MAX_ADVICE_LENGTH,
  MAX_DIAGNOSIS_LENGTH,
  MAX_NOTES_LENGTH,
} from '../../../contract/schemas/visits';
import {saveVisitText} from '../../features/api/visits/visitWrites';
import {useSend} from '../../features/outbox/useSend';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormCheckbox} from '../forms/FormCheckbox';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';

type AmendVisitSheetProps = {visit: ListedVisit; onClose: () => void};

export const AmendVisitSheet = ({visit, onClose}: AmendVisitSheetProps) => {
  const {t} = useTranslation(['records', 'prescribing']);
  const send = useSend();
  const {id: visitId, patientId, patientName, diagnosis, printsDiagnosis, advice, notes} = visit;
  const [original] = useState({diagnosis, printsDiagnosis, advice, notes});
  const form = useAppForm({
    schema: amendVisitForm,
    defaultValues: original,
    keep: {
      id: ['amendment', patientId, visitId],
      title: t('notes.amendTitle'),
      about: patientName,
      patientId,
    },
    onSubmit: async edited => {
      // An untouched field is not sent, so it cannot undo another device's change.
      const changed = amendVisitForm
        .keyof()
        .options.filter(key => String(edited[key]) !== String(original[key]).trim());
      const pickChanged = (values: typeof original) =>
        Object.fromEntries(changed.map(key => [key, values[key]]));
      if (changed.length > 0) {
        const text = {
          ...(changed.includes('diagnosis') && {printsDiagnosis: edited.printsDiagnosis}),
          ...pickChanged(edited),
          notesBefore: original.notes,
        };
        await send(
          saveVisitText({visitId, patientId, patientName, text, before: pickChanged(original)}),
        );
      }
    },
    onSuccess: onClose,
  });

  return (
    <FormSheet title={t('notes.amendTitle')} subtitle={patientName} onClose={onClose} form={form}>
      <FormTextField
        form={form}
        name="diagnosis"
        label={t('notes.diagnosis')}
        maxLength={MAX_DIAGNOSIS_LENGTH}
      />
      <FormCheckbox form={form} name="printsDiagnosis" label={t('notes.printDiagnosis')} />
      <FormTextField
        form={form}
        name="advice"
        multiline
        label={t('prescribing:advice.label')}
        maxLength={MAX_ADVICE_LENGTH}
      />
      <FormTextField
        form={form}
        name="notes"
        multiline
        minHeight={140}
        label={t('notes.label')}
        hint={t('notes.amendHint')}
        maxLength={MAX_NOTES_LENGTH}
      />
    </FormSheet>
  );
};

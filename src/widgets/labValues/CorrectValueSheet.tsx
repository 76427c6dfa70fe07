import * as z from 'zod';

import type {LabValue} from '../../../contract/schemas/labValues';
import type {Patient} from '../../../contract/schemas/patients';
import {correctLabValue} from '../../features/api/labValues/labValueWrites';
import {useSend} from '../../features/outbox/useSend';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {useAppForm} from '../forms/useAppForm';
import {PaperValuesFields} from './PaperValuesFields';
import {toEntry, useLabEntries} from './useLabEntries';
import {useMarkInError} from './useMarkInError';

type CorrectValueSheetProps = {patient: Patient; value: LabValue; onClose: () => void};

export const CorrectValueSheet = ({patient, value, onClose}: CorrectValueSheetProps) => {
  const {t} = useTranslation(['labs', 'records']);
  const send = useSend();
  const markInError = useMarkInError();
  const lab = useLabEntries(patient);
  const {id: patientId, name: patientName} = patient;
  const title = t('correct.title');
  const form = useAppForm({
    schema: z.object({takenOn: lab.takenOnInput, entries: lab.requiredInput}),
    defaultValues: {takenOn: value.takenOn, entries: [toEntry(value)]},
    keep: {
      id: ['labValue', patientId, value.id],
      title,
      about: patientName,
      patientId,
      openedWith: value,
    },
    onSubmit: ({takenOn, entries: [entry]}): unknown =>
      entry &&
      form.isDirty &&
      send(correctLabValue({value: {...value, ...lab.toFields(entry, takenOn)}, patientName})),
    onSuccess: onClose,
  });

  return (
    <FormSheet title={title} subtitle={patientName} form={form} onClose={onClose}>
      <PaperValuesFields isFixed form={form} name="entries" dateName="takenOn" lab={lab} />
      <Button
        variant="link"
        label={t('records:vitals.remove')}
        onPress={() => form.run(() => markInError(value, patientName))}
      />
    </FormSheet>
  );
};

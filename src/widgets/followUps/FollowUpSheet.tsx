import {useState} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {type FollowUp, followUpForm} from '../../../contract/schemas/followUps';
import {type ApiError, toApiError} from '../../features/api/client/apiError';
import {useToday} from '../../features/clock/useClock';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {FormDateField} from '../../shared/ui/fields/FormDateField';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {IntervalChips} from './IntervalChips';
import {type FollowUpTarget, useFollowUpActions} from './useFollowUpActions';

type FollowUpSheetProps = FollowUpTarget & {
  /** The follow-up to move. Without it, a new one is set. */
  current?: FollowUp;
  onClose: () => void;
};

export const FollowUpSheet = ({current, onClose, ...target}: FollowUpSheetProps) => {
  const {t} = useTranslation(['followUps', 'common']);
  const today = useToday();
  const {setDate, change} = useFollowUpActions();
  const [problem, setProblem] = useState<ApiError>();
  const {control, handleSubmit, setValue, watch, formState} = useForm({
    resolver: zodResolver(followUpForm(today)),
    defaultValues: {dueDate: current?.dueDate ?? '', note: ''},
  });

  const closeAfter = (saving: Promise<unknown>) =>
    saving.then(onClose, error => setProblem(toApiError(error)));
  const handleSave = handleSubmit(({dueDate, note}) =>
    closeAfter(setDate(target, current, dueDate, note)),
  );

  return (
    <Sheet
      title={t(current ? 'actions.reschedule' : 'title')}
      subtitle={target.patientName}
      isDirty={!!formState.dirtyFields.note}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="grey" label={t('common:actions.close')} onPress={onClose} />
          <Button label={t('common:actions.save')} onPress={handleSave} />
        </ButtonRow>
      }>
      <IntervalChips
        dueDate={watch('dueDate')}
        onChoose={date => setValue('dueDate', date, {shouldValidate: true})}
      />
      <FormDateField control={control} name="dueDate" label={t('fields.dueDate')} min={today} />
      {current ? (
        <Button
          variant="link"
          label={t('actions.cancel')}
          onPress={() => closeAfter(change(current, {status: 'cancelled'}))}
        />
      ) : (
        <FormTextField
          control={control}
          name="note"
          label={t('fields.note')}
          hint={t('fields.noteHint')}
        />
      )}
      <ProblemNotice problem={problem} />
    </Sheet>
  );
};

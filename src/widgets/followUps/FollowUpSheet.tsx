import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {type FollowUp, followUpForm} from '../../../contract/schemas/followUps';
import {useToday} from '../../features/clock/useClock';
import {Button} from '../../shared/ui/Button';
import {FormDateField} from '../../shared/ui/fields/FormDateField';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {FormSheet} from '../../shared/ui/modals/FormSheet';
import {useSaving} from '../../shared/ui/useSaving';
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
  const {problem, closeAfter} = useSaving(onClose);
  const {control, handleSubmit, setValue, watch, formState} = useForm({
    resolver: zodResolver(followUpForm(today)),
    defaultValues: {dueDate: current?.dueDate ?? '', note: ''},
  });

  const handleSave = handleSubmit(({dueDate, note}) =>
    closeAfter(setDate(target, current, dueDate, note)),
  );

  return (
    <FormSheet
      title={t(current ? 'actions.reschedule' : 'title')}
      subtitle={target.patientName}
      onClose={onClose}
      cancelLabel={t('common:actions.close')}
      form={{submit: handleSave, isDirty: !!formState.dirtyFields.note, problem}}>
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
    </FormSheet>
  );
};

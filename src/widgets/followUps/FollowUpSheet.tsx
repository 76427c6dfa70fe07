import {useTranslation} from 'react-i18next';

import {type FollowUp, followUpForm} from '../../../contract/schemas/followUps';
import {useToday} from '../../features/clock/useClock';
import {Button} from '../../shared/ui/Button';
import {FormDateField} from '../forms/FormDateField';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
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
  const {setDate, change, confirmCancel} = useFollowUpActions();
  const title = t(current ? 'actions.reschedule' : 'title');
  const form = useAppForm({
    schema: followUpForm(today),
    defaultValues: {dueDate: current?.dueDate ?? '', note: ''},
    keep: {
      id: ['followUp', target.patientId, target.doctorId],
      title,
      about: target.patientName,
      patientId: target.patientId,
      openedWith: {doctorId: target.doctorId, current},
    },
    onSubmit: ({dueDate, note}) => setDate(target, current, dueDate, note),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={title}
      subtitle={target.patientName}
      onClose={onClose}
      cancelLabel={t('common:actions.close')}
      form={form}
      isDirty={Object.keys(form.formState.dirtyFields).length > 0}>
      <IntervalChips
        dueDate={form.watch('dueDate')}
        onChoose={date => form.setValue('dueDate', date, {shouldValidate: true})}
      />
      <FormDateField form={form} name="dueDate" label={t('fields.dueDate')} min={today} />
      {current ? (
        <Button
          variant="link"
          label={t('actions.cancel')}
          onPress={async () =>
            (await confirmCancel(current)) && form.run(() => change(current, {status: 'cancelled'}))
          }
        />
      ) : (
        <FormTextField
          form={form}
          name="note"
          label={t('fields.note')}
          hint={t('fields.noteHint')}
        />
      )}
    </FormSheet>
  );
};

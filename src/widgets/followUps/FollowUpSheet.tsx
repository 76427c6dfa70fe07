import {worksOn} from '../../../contract/rules/hours/sittings';
import {dateInput} from '../../../contract/schemas/common';
import {type FollowUp, followUpForm} from '../../../contract/schemas/followUps';
import {useToday} from '../../features/clock/useClock';
import {useAppSelector} from '../../features/redux/hooks';
import {selectHours} from '../../features/session/sessionSlice';
import {Button} from '../../shared/ui/Button';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormDateField} from '../forms/FormDateField';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {IntervalChips} from './IntervalChips';
import {type FollowUpTarget, useFollowUpActions} from './useFollowUpActions';
import {useFollowUpTime} from './useFollowUpTime';

type FollowUpSheetProps = FollowUpTarget & {
  /** The follow-up to move. Without it, a new one is set. */
  current?: FollowUp;
  onClose: () => void;
};

export const FollowUpSheet = ({current, onClose, ...target}: FollowUpSheetProps) => {
  const {t} = useTranslation(['followUps', 'appointments', 'common']);
  const today = useToday();
  const {setDate, change, confirmCancel} = useFollowUpActions();
  const {canGiveTime, chooseTime} = useFollowUpTime();
  const hours = useAppSelector(state => selectHours(state, target.doctorId));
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
  const chosenDate = form.watch('dueDate');

  return (
    <FormSheet
      title={title}
      subtitle={target.patientName}
      onClose={onClose}
      cancelLabel={t('common:actions.close')}
      form={form}
      isDirty={Object.keys(form.formState.dirtyFields).length > 0}>
      <IntervalChips
        doctorId={target.doctorId}
        dueDate={chosenDate}
        onChoose={date => form.setValue('dueDate', date, {shouldValidate: true})}
      />
      <FormDateField form={form} name="dueDate" label={t('fields.dueDate')} min={today} />
      {dateInput.safeParse(chosenDate).success && !worksOn(hours, chosenDate) && (
        <Notice tone="warning" text={t('appointments:doctorNotIn')} />
      )}
      {current && canGiveTime(current) && (
        <Button
          variant="tint"
          label={t(current.time ? 'appointments:actions.move' : 'actions.giveTime')}
          onPress={() =>
            form.run(() => chooseTime(current.time ? current : {...current, dueDate: chosenDate}))
          }
        />
      )}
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

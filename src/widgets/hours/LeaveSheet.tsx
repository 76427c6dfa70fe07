import {v4 as newId} from 'uuid';

import type {ClinicDoctor} from '../../../contract/schemas/clinics';
import {leaveForm} from '../../../contract/schemas/hours';
import {addLeave} from '../../features/api/clinic/hoursWrites';
import {useToday} from '../../features/clock/useClock';
import {useSend} from '../../features/outbox/useSend';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormDateField} from '../forms/FormDateField';
import {FormSheet} from '../forms/FormSheet';
import {useAppForm} from '../forms/useAppForm';

export const LeaveSheet = ({doctor, onClose}: {doctor: ClinicDoctor; onClose: () => void}) => {
  const {t} = useTranslation('appointments');
  const today = useToday();
  const send = useSend();
  const {id: doctorId, displayName: name} = doctor;
  const form = useAppForm({
    schema: leaveForm(today),
    defaultValues: {from: '', to: ''},
    keep: {id: ['leave', doctorId], title: t('leave.add'), about: name},
    onSubmit: ({from, to}) => send(addLeave({id: newId(), doctorId, name, from, to})),
    onSuccess: onClose,
  });

  return (
    <FormSheet title={t('leave.add')} subtitle={name} form={form} onClose={onClose}>
      <FormDateField form={form} name="from" label={t('leave.from')} min={today} />
      <FormDateField
        form={form}
        name="to"
        label={t('leave.to')}
        hint={t('leave.hint')}
        min={today}
      />
    </FormSheet>
  );
};

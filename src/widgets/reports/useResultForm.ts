import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {Order} from '../../../contract/schemas/orders';
import {resultForm} from '../../../contract/schemas/reports';
import {uploadReport} from '../../features/api/reports/reportWrites';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useAppSelector} from '../../features/redux/hooks';
import {useLeaveWhenDone} from '../../shared/ui/screen/useLeaveWhenDone';
import {useReportUpload} from './useReportUpload';

export const useResultForm = ({
  id: orderId,
  patientId,
  patient,
  testType,
  doctorName,
  status,
}: Order) => {
  const {t} = useTranslation('centres');
  const navigation = useAppNavigation();
  const refused = useAppSelector(uploadReport.selectNeedingAttention).find(
    write => write.status === 'refused' && write.input.orderId === orderId,
  )?.input;
  const upload = useReportUpload(refused?.id);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(resultForm),
    defaultValues: {
      summary: refused?.summary ?? '',
      isUrgent: refused?.isUrgent ?? false,
      isPatientConfirmed: false,
    },
  });
  const isDirty = formState.isDirty || !!upload.file;
  // An upload that is under way carries on in the send queue, so leaving then loses nothing.
  const leave = useLeaveWhenDone(isDirty && !formState.isSubmitting && status !== 'cancelled');

  const submit = handleSubmit(async ({summary, isUrgent}) => {
    const report = {
      orderId,
      patientId,
      patientName: patient.name,
      title: testType,
      summary,
      isUrgent,
    };
    if (await upload.submit(report, t('result.sent', {doctor: doctorName}))) {
      leave(() => navigation.goBack());
    }
  });

  const problem = upload.problem ?? formState.errors.isPatientConfirmed?.message;
  return {control, upload, problem, isDirty, submit};
};

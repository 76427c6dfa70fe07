import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {outsideReportInput} from '../../../contract/schemas/reports';
import {usePatient} from '../../features/api/patients/usePatient';
import {Button} from '../../shared/ui/Button';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {ReportFileField} from './ReportFileField';
import {useReportUpload} from './useReportUpload';

export const AttachReportSheet = ({
  patientId,
  onClose,
}: {
  patientId: string;
  onClose: () => void;
}) => {
  const {t} = useTranslation('centres', {keyPrefix: 'outside'});
  const patientName = usePatient(patientId).data?.name ?? '';
  const upload = useReportUpload();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(outsideReportInput),
    defaultValues: {patientId, title: '', summary: ''},
  });

  const handleAttach = handleSubmit(async input => {
    if (
      await upload.submit({...input, patientName, orderId: null, isUrgent: false}, t('attached'))
    ) {
      onClose();
    }
  });

  return (
    <Sheet
      title={t('attach')}
      subtitle={patientName}
      isDirty={(formState.isDirty || !!upload.file) && !formState.isSubmitting}
      onClose={onClose}
      footer={
        <>
          <ProblemNotice problem={upload.problem} />
          <Button label={t('save')} onPress={handleAttach} />
        </>
      }>
      <ReportFileField upload={upload} />
      <FormTextField control={control} name="title" label={t('name')} placeholder={t('nameHint')} />
      <FormTextField multiline control={control} name="summary" label={t('summary')} />
    </Sheet>
  );
};

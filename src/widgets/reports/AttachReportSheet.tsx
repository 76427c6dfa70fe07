import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';

import {outsideReportForm} from '../../../contract/schemas/reports';
import {usePatient} from '../../features/api/patients/usePatient';
import {useToaster} from '../../features/toasts/useToaster';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {reportFileInput, useUpload} from './reportFile';
import {ReportFileField} from './ReportFileField';

type AttachReportSheetProps = {patientId: string; onClose: () => void};

export const AttachReportSheet = ({patientId, onClose}: AttachReportSheetProps) => {
  const {t} = useTranslation('centres', {keyPrefix: 'outside'});
  const patientName = usePatient(patientId).data?.name ?? '';
  const upload = useUpload();
  const toaster = useToaster();
  const [id] = useState(() => newId());
  const form = useAppForm({
    schema: outsideReportForm.extend({file: reportFileInput}),
    defaultValues: {patientId, title: '', summary: '', file: null},
    keep: {id: ['outsideReport', patientId], title: t('attach'), about: patientName, patientId},
    onSubmit: async values => {
      if (await upload({...values, id, patientName, orderId: null, isUrgent: false})) {
        toaster.about(patientName).success(t('attached'));
      }
    },
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t('attach')}
      subtitle={patientName}
      form={form}
      isDirty={form.isDirty && !form.isBusy}
      submitLabel={t('save')}
      cancelLabel={null}
      onClose={onClose}>
      <ReportFileField form={form} name="file" reportId={id} />
      <FormTextField form={form} name="title" label={t('name')} placeholder={t('nameHint')} />
      <FormTextField multiline form={form} name="summary" label={t('summary')} />
    </FormSheet>
  );
};

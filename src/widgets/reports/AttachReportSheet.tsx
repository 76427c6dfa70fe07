import ListPlus from 'lucide-react-native/icons/list-plus';
import {useState} from 'react';
import {v4 as newId} from 'uuid';

import type {Order} from '../../../contract/schemas/orders';
import type {Patient} from '../../../contract/schemas/patients';
import {outsideReportForm} from '../../../contract/schemas/reports';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {PaperValuesFields} from '../labValues/PaperValuesFields';
import {useLabEntries} from '../labValues/useLabEntries';
import {reportFileInput, useUpload} from './reportFile';
import {ReportFileField} from './ReportFileField';

type AttachReportSheetProps = {patient: Patient; order?: Order; onClose: () => void};

export const AttachReportSheet = ({patient, order, onClose}: AttachReportSheetProps) => {
  const {t} = useTranslation('centres', {keyPrefix: 'outside'});
  const {id: patientId, name: patientName} = patient;
  const lab = useLabEntries(patient);
  const [wantsValues, setWantsValues] = useState(false);
  const upload = useUpload();
  const toaster = useToaster();
  const [id] = useState(() => newId());
  const form = useAppForm({
    schema: outsideReportForm.extend({
      file: reportFileInput,
      takenOn: lab.takenOnInput,
      entries: lab.optionalInput,
    }),
    defaultValues: {
      patientId,
      title: order?.testType ?? '',
      summary: '',
      file: null,
      takenOn: lab.today,
      entries: [],
    },
    keep: {
      id: order ? ['orderReport', order.id] : ['outsideReport', patientId],
      title: t('attach'),
      about: patientName,
      patientId,
    },
    onSubmit: async ({takenOn, entries, ...report}) => {
      const values = lab.toValues(entries, {takenOn, reportId: id, orderId: order?.id});
      const source = {orderId: null, answeredOrderId: order?.id, isUrgent: false};
      if (await upload({...report, ...source, values, id, patientName})) {
        toaster.about(patientName).success(t('attached'));
      }
    },
    onSuccess: onClose,
  });
  const {dirtyFields} = form.formState;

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
      {wantsValues || dirtyFields.entries || dirtyFields.takenOn ? (
        <PaperValuesFields
          form={form}
          name="entries"
          dateName="takenOn"
          lab={lab}
          ordered={order?.testType}
        />
      ) : (
        <Button
          variant="link"
          icon={ListPlus}
          label={t('addValues')}
          onPress={() => setWantsValues(true)}
        />
      )}
    </FormSheet>
  );
};

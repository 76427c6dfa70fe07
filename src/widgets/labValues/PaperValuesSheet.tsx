import * as z from 'zod';

import type {Order} from '../../../contract/schemas/orders';
import type {Patient} from '../../../contract/schemas/patients';
import {recordLabValues} from '../../features/api/labValues/labValueWrites';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {useAppForm} from '../forms/useAppForm';
import {PaperValuesFields} from './PaperValuesFields';
import {useLabEntries} from './useLabEntries';

type PaperValuesSheetProps = {patient: Patient; order?: Order; onClose: () => void};

export const PaperValuesSheet = ({patient, order, onClose}: PaperValuesSheetProps) => {
  const {t} = useTranslation('labs');
  const send = useSend();
  const toaster = useToaster();
  const lab = useLabEntries(patient);
  const {id: patientId, name: patientName} = patient;
  const form = useAppForm({
    schema: z.object({takenOn: lab.takenOnInput, entries: lab.requiredInput}),
    defaultValues: {takenOn: lab.today, entries: []},
    keep: {
      id: order ? ['orderValues', order.id] : ['paperValues', patientId],
      title: t('add'),
      about: patientName,
      patientId,
    },
    onSubmit: async ({takenOn, entries}) => {
      const values = lab.toValues(entries, {takenOn, orderId: order?.id});
      if (await send(recordLabValues({patientId, patientName, values}))) {
        toaster.about(patientName).success(t('added', {count: values.length}));
      }
    },
    onSuccess: onClose,
  });

  return (
    <FormSheet title={t('add')} subtitle={patientName} form={form} onClose={onClose}>
      <PaperValuesFields
        form={form}
        name="entries"
        dateName="takenOn"
        lab={lab}
        ordered={order?.testType}
      />
    </FormSheet>
  );
};

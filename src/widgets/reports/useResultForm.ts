import {useState} from 'react';
import {v4 as newId} from 'uuid';

import {birthFrom} from '../../../contract/rules/patients/age';
import type {Order} from '../../../contract/schemas/orders';
import {resultForm} from '../../../contract/schemas/reports';
import {uploadReport} from '../../features/api/reports/reportWrites';
import {useToday} from '../../features/clock/useClock';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useAppSelector} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useAppForm} from '../forms/useAppForm';
import {useLeaveGuard} from '../forms/useLeaveGuard';
import {toEntry, useLabEntries} from '../labValues/useLabEntries';
import {reportFileInput, useUpload} from './reportFile';

export const useResultForm = ({
  id: orderId,
  patientId,
  centreId,
  patient,
  testType,
  doctorName,
}: Order) => {
  const {t} = useTranslation('centres');
  const navigation = useAppNavigation();
  const refused = useAppSelector(uploadReport.selectNeedingAttention).find(
    write => write.status === 'refused' && write.input.orderId === orderId,
  )?.input;
  const upload = useUpload();
  const toaster = useToaster();
  const today = useToday();
  // A centre is told only the age, which is enough for the usual ranges.
  const {dob = today} = birthFrom({age: `${patient.age.count} ${patient.age.unit}`}, today) ?? {};
  const lab = useLabEntries({id: patientId, dob, dobIsEstimate: true, sex: patient.sex});
  // Reusing a refused upload's ID replaces it.
  const [id] = useState(() => refused?.id ?? newId());
  const form = useAppForm({
    schema: resultForm.extend({file: reportFileInput, entries: lab.optionalInput}),
    defaultValues: {
      summary: refused?.summary ?? '',
      isUrgent: refused?.isUrgent ?? false,
      isPatientConfirmed: false,
      file: null,
      entries: refused?.values?.map(toEntry) ?? [],
    },
    // It names no patient, since it would outlive the clinic's link to this centre.
    keep: {id: ['result', orderId], title: testType},
    onSubmit: async ({summary, isUrgent, file, entries}) => {
      const values = lab.toValues(entries, {reportId: id, centreId});
      const report = {id, orderId, patientId, patientName: patient.name, title: testType};
      if (await upload({...report, summary, isUrgent, file, values})) {
        toaster.about(patient.name).success(t('result.sent', {doctor: doctorName}));
      }
    },
    onSuccess: (): void => leave(() => navigation.goBack()),
  });
  // An upload that is under way continues in the outbox, so leaving then loses nothing.
  const leave = useLeaveGuard(form, form.isDirty && !form.isBusy);

  return {form, lab, reportId: id};
};

import {useTranslation} from 'react-i18next';
import * as z from 'zod';

import type {Prescription} from '../../../contract/schemas/prescriptions';
import {recordSupply, type Supply} from '../../features/api/prescriptions/prescriptionWrites';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import {useLeaveGuard} from '../../shared/ui/screen/useLeaveGuard';
import {useAppForm} from '../forms/useAppForm';

/** Marks are sent only on a button press, so that a stray tap alerts no doctor. */
export const useSupply = ({
  id,
  patientId,
  signed,
  status,
  items,
  notSupplied: stored,
}: Prescription) => {
  const {t} = useTranslation('centres', {keyPrefix: 'dispense'});
  const navigation = useAppNavigation();
  const send = useSend();
  const toaster = useToaster();
  const form = useAppForm({
    schema: z.object({marked: z.array(z.string()).nullable()}),
    defaultValues: {marked: null},
    onSubmit: (): Promise<void> =>
      record({status: 'dispensed', notSupplied}, t('done')).then(
        () => leave(() => navigation.goBack()),
        toaster.problem,
      ),
  });
  const setMarked = (ids: string[] | null) => form.setValue('marked', ids, {shouldDirty: true});
  const notSupplied = (status === 'sent' && form.watch('marked')) || stored;
  const isChanged = items.some(
    ({medicineId}) => notSupplied.includes(medicineId) !== stored.includes(medicineId),
  );
  const leave = useLeaveGuard(isChanged);

  const record = async (supply: Supply, sentText: string) => {
    if (
      await send(recordSupply({id, patientId, patientName: signed?.patient.name ?? '', supply}))
    ) {
      toaster.success(sentText);
    }
    setMarked(null);
  };

  return {
    notSupplied,
    isChanged,
    hasAnythingToGive: items.some(({medicineId}) => !notSupplied.includes(medicineId)),
    toggle: (medicineId: string) =>
      setMarked(
        notSupplied.includes(medicineId)
          ? notSupplied.filter(other => other !== medicineId)
          : [...notSupplied, medicineId],
      ),
    tellDoctor: () => record({notSupplied}, t('doctorTold')).catch(toaster.problem),
    dispense: form.submit,
    isDispensing: form.isBusy,
  };
};

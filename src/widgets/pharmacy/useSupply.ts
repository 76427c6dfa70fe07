import * as z from 'zod';

import {markSupply} from '../../../contract/rules/prescribing/supply';
import type {Prescription} from '../../../contract/schemas/prescriptions';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useTranslation} from '../../shared/ui/useTranslation';
import {NOT_SUBMITTED, useAppForm} from '../forms/useAppForm';
import {useLeaveGuard} from '../forms/useLeaveGuard';
import {useRecordSupply} from './useRecordSupply';

/** Marks are sent only on a button press, so that a stray tap alerts no doctor. */
export const useSupply = (prescription: Prescription) => {
  const {t} = useTranslation('centres', {keyPrefix: 'dispense'});
  const navigation = useAppNavigation();
  const record = useRecordSupply(prescription);
  // It holds only this counter's own taps, so a colleague's marks show as they arrive.
  const form = useAppForm({
    schema: z.object({isMissing: z.record(z.string(), z.boolean())}),
    defaultValues: {isMissing: {}},
    keep: {id: ['supply', prescription.id], title: t('title')},
    onSubmit: async (): Promise<unknown> =>
      (await record({...marks, status: 'dispensed'}, t('done'))) || NOT_SUBMITTED,
    onSuccess: (): void => leave(() => navigation.goBack()),
  });
  const {status, items, notSupplied: stored} = prescription;
  const tapped = status === 'sent' ? form.watch('isMissing') : {};
  const marks = {
    notSupplied: Object.keys(tapped).filter(id => tapped[id] && !stored.includes(id)),
    supplied: stored.filter(id => tapped[id] === false),
  };
  const notSupplied = markSupply(stored, marks);
  const isChanged = marks.notSupplied.length + marks.supplied.length > 0;
  const leave = useLeaveGuard(form, isChanged);

  return {
    notSupplied,
    isChanged,
    hasAnythingToGive: items.some(({medicineId}) => !notSupplied.includes(medicineId)),
    toggle: (id: string) =>
      form.setValue('isMissing', {...tapped, [id]: !notSupplied.includes(id)}, {shouldDirty: true}),
    tellDoctor: async () => (await record(marks, t('doctorTold'))) && form.reset(),
    supplyNow: (id: string) => record({supplied: [id]}, t('suppliedNow')),
    dispense: form.submit,
    isDispensing: form.isBusy,
  };
};

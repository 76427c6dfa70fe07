import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Prescription} from '../../../contract/schemas/prescriptions';
import {recordSupply, type Supply} from '../../features/api/prescriptions/prescriptionWrites';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import {useLeaveWhenDone} from '../../shared/ui/screen/useLeaveWhenDone';

/** Marks stay on the screen until they are sent, so that a slip of the thumb alerts no doctor. */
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
  const [marked, setMarked] = useState<string[]>();
  const notSupplied = (status === 'sent' && marked) || stored;
  const isChanged = items.some(
    ({medicineId}) => notSupplied.includes(medicineId) !== stored.includes(medicineId),
  );
  const leave = useLeaveWhenDone(isChanged);

  const record = async (supply: Supply, sentText: string) => {
    if (
      await send(recordSupply({id, patientId, patientName: signed?.patient.name ?? '', supply}))
    ) {
      toaster.success(sentText);
    }
    setMarked(undefined);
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
    dispense: () =>
      record({status: 'dispensed', notSupplied}, t('done')).then(
        () => leave(() => navigation.goBack()),
        toaster.problem,
      ),
  };
};

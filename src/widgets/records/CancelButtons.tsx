import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';

import {doseDetailsOf} from '../../../contract/rules/prescribing/givenHere';
import {toDraftItem} from '../../../contract/rules/prescribing/toDraftItem';
import type {Prescription} from '../../../contract/schemas/prescriptions';
import {selectFindMedicine} from '../../features/api/medicines/selectMedicines';
import {putDraft} from '../../features/api/prescriptions/draftActions';
import {cancelPrescription} from '../../features/api/prescriptions/prescriptionWrites';
import {selectHasDraftItems} from '../../features/api/prescriptions/selectDrafts';
import {useStartVisit} from '../../features/api/visits/useStartVisit';
import {useOpenVisits} from '../../features/api/visits/useVisits';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSend} from '../../features/outbox/useSend';
import {useAppStore} from '../../features/redux/hooks';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {useConfirm} from '../../shared/ui/modals/useConfirm';

type CancelButtonsProps = {prescription: Prescription; patientName: string};

/** A sent prescription never changes: it is cancelled, and corrected as a copy. */
export const CancelButtons = ({prescription, patientName}: CancelButtonsProps) => {
  const {t} = useTranslation('records');
  const navigation = useAppNavigation();
  const store = useAppStore();
  const send = useSend();
  const confirm = useConfirm();
  const toaster = useToaster();
  const startVisit = useStartVisit();
  const {id, patientId, pharmacyId} = prescription;
  const isOwn = useMember()?.id === prescription.doctorId;
  const openVisit = useOpenVisits().find(visit => visit.patientId === patientId);

  const openCopy = async (copyId: string) => {
    const candidate = openVisit?.id ?? (isOwn ? prescription.visitId : undefined);
    const isFree = candidate && !selectHasDraftItems(store.getState(), candidate);
    const visitId = isFree ? candidate : await startVisit(patientId, patientName);
    const findMedicine = selectFindMedicine(store.getState());
    const items = prescription.items.map(item => ({
      ...toDraftItem(item, findMedicine(item.medicineId)),
      ...doseDetailsOf(item),
    }));
    // One with nothing to dispense had no pharmacy, though the doctor did not choose that.
    const chosenId = items.every(item => item.isGivenHere) ? undefined : pharmacyId;
    store.dispatch(
      putDraft({id: copyId, visitId, patientId, pharmacyId: chosenId, items, groupIds: []}),
    );
    navigation.popTo('Consultation', {visitId, patientId});
  };

  const cancel = async (copyId?: string) => {
    const given = prescription.items.filter(item => item.isGivenHere);
    const isConfirmed = await confirm({
      title: t('prescription.cancelTitle'),
      text: [
        t(copyId ? 'prescription.copyText' : 'prescription.cancelText', {
          context: pharmacyId ? undefined : 'noPharmacy',
        }),
        given.length > 0 &&
          t('prescription.cancelsGiven', {names: given.map(({name}) => name).join(', ')}),
        given.some(item => item.nextDoseOn) &&
          t(`prescription.${copyId ? 'copiesNextDose' : 'cancelsNextDose'}`),
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t(copyId ? 'prescription.cancelAndCopy' : 'prescription.cancel'),
      cancelLabel: t('prescription.keep'),
      isDanger: true,
    });
    if (!isConfirmed) {
      return;
    }
    await send(
      cancelPrescription({prescription: {id, patientId, pharmacyId}, patientName, copyId}),
    );
    if (copyId) {
      await openCopy(copyId);
    }
  };

  return (
    <ButtonRow>
      <Button
        variant="grey"
        label={t('prescription.cancel')}
        onPress={() => cancel().catch(toaster.problem)}
      />
      <Button
        variant="tint"
        label={t('prescription.cancelAndCopy')}
        onPress={() => cancel(newId()).catch(toaster.problem)}
      />
    </ButtonRow>
  );
};

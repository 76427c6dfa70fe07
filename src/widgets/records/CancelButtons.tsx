import {v4 as newId} from 'uuid';

import {doseDetailsOf, listToDispense} from '../../../contract/rules/prescribing/givenHere';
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
import {useAppSelector, useAppStore} from '../../features/redux/hooks';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';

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
  const toDispense = listToDispense(prescription.items);
  const ownVisitId = isOwn ? prescription.visitId : undefined;
  const candidate = toDispense.length > 0 ? (openVisit?.id ?? ownVisitId) : ownVisitId;
  const freeVisitId = useAppSelector(state =>
    candidate && !selectHasDraftItems(state, candidate) ? candidate : undefined,
  );
  // In another visit, a dose would be recorded and billed as given again.
  const isElsewhere = freeVisitId !== prescription.visitId;
  const copied = isElsewhere ? toDispense : prescription.items;

  const openCopy = async (copyId: string) => {
    const visitId = freeVisitId ?? (await startVisit(patientId, patientName));
    const findMedicine = selectFindMedicine(store.getState());
    const items = copied.map(item => ({
      ...toDraftItem(item, findMedicine(item.medicineId)),
      ...doseDetailsOf(item),
    }));
    // One with nothing to dispense had no pharmacy, though the doctor did not choose that.
    const chosenId = toDispense.length > 0 ? pharmacyId : undefined;
    store.dispatch(
      putDraft({id: copyId, visitId, patientId, pharmacyId: chosenId, items, groupIds: []}),
    );
    navigation.popTo('Consultation', {visitId, patientId});
  };

  const cancel = async (copyId?: string) => {
    const given = prescription.items.filter(item => item.isGivenHere);
    const keepsGivenHere = !!copyId && isElsewhere;
    const isConfirmed = await confirm({
      title: t('prescription.cancelTitle'),
      text: [
        t(copyId ? 'prescription.copyText' : 'prescription.cancelText', {
          context: pharmacyId ? undefined : 'noPharmacy',
        }),
        given.length > 0 &&
          t(`prescription.${keepsGivenHere ? 'keepsGiven' : 'cancelsGiven'}`, {
            names: given.map(({name}) => name).join(', '),
          }),
        !keepsGivenHere &&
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
      cancelPrescription({
        prescription: {id, patientId, pharmacyId},
        patientName,
        copyId,
        keepsGivenHere,
      }),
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
      {copied.length > 0 && (
        <Button
          variant="tint"
          label={t('prescription.cancelAndCopy')}
          onPress={() => cancel(newId()).catch(toaster.problem)}
        />
      )}
    </ButtonRow>
  );
};

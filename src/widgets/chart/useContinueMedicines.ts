import {useMemo} from 'react';

import {toContinuedItem} from '../../../contract/rules/chart/toContinuedItem';
import {isSameMedicine} from '../../../contract/rules/safety/checkUndispensed';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import type {TakenNow} from '../../features/api/chart/usePatientPast';
import {selectSafetyKnowledge} from '../../features/api/medicines/medicinesApi';
import {selectFindMedicine} from '../../features/api/medicines/selectMedicines';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppSelector} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useTranslation} from '../../shared/ui/useTranslation';
import type {DosedPatient} from '../prescribing/useDosedPatient';
import {useDraftList} from '../prescribing/useDraftList';

/** A medicine from elsewhere may have been recorded without them. */
export const hasDirections = ({prescriptionId, dose, frequency}: TakenNow) =>
  Boolean(prescriptionId ?? (dose && frequency));

/** Ties the current medicines to a visit's draft. */
export const useContinueMedicines = (
  subject: VisitSubject,
  patient: DosedPatient,
  addItems: (items: PrescriptionItem[]) => void,
) => {
  const {t} = useTranslation(['chart', 'prescribing']);
  const toaster = useToaster();
  const draft = useDraftList(subject);
  const findMedicine = useAppSelector(selectFindMedicine);
  const knowledge = useAppSelector(selectSafetyKnowledge);

  return useMemo(() => {
    const toItem = (medicine: TakenNow) =>
      knowledge ? toContinuedItem(medicine, {findMedicine, knowledge}) : medicine;
    /** It may be drafted at another strength, unless the patient takes that one beside it. */
    const findDrafted = (medicine: TakenNow, items: readonly PrescriptionItem[] = []) =>
      items.find(item =>
        knowledge && !patient.longTermIds.includes(item.medicineId)
          ? isSameMedicine(item, medicine, {findMedicine, knowledge})
          : item.medicineId === medicine.medicineId,
      );
    const continueAll = (medicines: TakenNow[]) => {
      const wanted = medicines.filter(each => !findDrafted(each, draft.read()));
      addItems(wanted.filter(hasDirections).map(toItem));
      const names = wanted.flatMap(each => (hasDirections(each) ? [] : each.name)).join(', ');
      if (wanted.length === 0) {
        toaster.warning(t('prescribing:draft.alreadyAdded'));
      } else if (names) {
        toaster.about(patient.name).warning(t('medicines.leftOut', {names}));
      }
    };
    return {subject, patient, draft, addItems, toItem, findDrafted, continueAll};
  }, [subject, patient, draft, addItems, findMedicine, knowledge, toaster, t]);
};

export type Continuing = ReturnType<typeof useContinueMedicines>;

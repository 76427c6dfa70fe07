import {readDirections} from '../../../contract/rules/directions/readDirections';
import {isVaccine} from '../../../contract/rules/medicines/vaccines';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {selectFindMedicine} from '../../features/api/medicines/selectMedicines';
import {useAppSelector} from '../../features/redux/hooks';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useItemText} from './useItemText';

/** The texts of an `ItemRow`, in a draft or a group. */
export const useItemRow = ({isForPatient = false} = {}) => {
  const {t} = useTranslation(['prescribing', 'chart']);
  const describe = useItemText();
  const findMedicine = useAppSelector(selectFindMedicine);

  return (item: PrescriptionItem) => {
    const medicine = findMedicine(item.medicineId);
    const {genericName, summary, isRead} = describe(item);
    const status = isRead ? 'read' : readDirections(item, medicine).status;
    const lacksBatch = item.isGivenHere && !item.batchNumber && isVaccine(medicine ?? item);
    return {
      item,
      genericName,
      directions: item.isLongTerm ? `${summary} · ${t('chart:longTerm.label')}` : summary,
      removeLabel: t('draft.remove', {name: item.name}),
      flagText: [
        status !== 'read' && t(`draft.${status}`),
        medicine?.isRetired && t('draft.retired'),
        isForPatient && lacksBatch && t(`givenHere.${item.nextDoseOn ? 'addBatch' : 'addDetails'}`),
      ]
        .filter(Boolean)
        .join('\n'),
    };
  };
};

import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {selectFindMedicine} from '../../features/api/medicines/selectMedicines';
import {useAppSelector} from '../../features/redux/hooks';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Lists items by their medicines' current names, and marks the retired ones. */
export const useMedicineNames = () => {
  const {t} = useTranslation('prescribing');
  const findMedicine = useAppSelector(selectFindMedicine);

  const nameOf = (item: PrescriptionItem) => {
    const {name = item.name, isRetired} = findMedicine(item.medicineId) ?? {};
    return isRetired ? `${name} (${t('medicine.retired')})` : name;
  };
  return (items: readonly PrescriptionItem[]) => items.map(nameOf).join(', ');
};

import {weakMapMemoize} from '@reduxjs/toolkit';
import {useTranslation} from 'react-i18next';

import {readDirections} from '../../../contract/rules/directions/readDirections';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {selectFindMedicine} from '../../features/api/medicines/selectMedicines';
import {useAppSelector} from '../../features/redux/hooks';
import {useItemText} from './useItemText';

const read = weakMapMemoize(readDirections);

/** The texts of an `ItemRow`, in a draft or a group. */
export const useItemRow = () => {
  const {t} = useTranslation(['prescribing', 'chart']);
  const describe = useItemText();
  const findMedicine = useAppSelector(selectFindMedicine);

  return (item: PrescriptionItem) => {
    const medicine = findMedicine(item.medicineId);
    const {genericName, summary, isRead} = describe(item);
    const status = isRead ? 'read' : read(item, medicine).status;
    return {
      item,
      genericName,
      directions: item.isLongTerm ? `${summary} · ${t('chart:longTerm.label')}` : summary,
      removeLabel: t('draft.remove', {name: item.name}),
      flagText: [
        status !== 'read' && t(`draft.${status}`),
        medicine?.isRetired && t('draft.retired'),
      ]
        .filter(Boolean)
        .join('\n'),
    };
  };
};

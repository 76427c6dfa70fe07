import {toPrintedItem} from '../../../contract/rules/directions/toPrintedItem';
import {PHRASES} from '../../../contract/rules/directions/wording/phrases';
import {wordQuantity} from '../../../contract/rules/directions/wording/wordAmounts';
import {wordGivenHere} from '../../../contract/rules/prescribing/givenHere';
import type {Prescription, PrintedItem} from '../../../contract/schemas/prescriptions';
import {selectFindMedicine} from '../../features/api/medicines/selectMedicines';
import {useFormats} from '../../features/localisation/useFormats';
import {useLanguage} from '../../features/localisation/useLanguage';
import {useAppSelector} from '../../features/redux/hooks';

export type ShownItem = Prescription['items'][number];

const isSent = (item: ShownItem): item is PrintedItem => item.wording !== undefined;

/** An item in the reader's language: as Finalise stored it, or else as it will be printed. */
export const useItemText = () => {
  const language = useLanguage();
  const {date} = useFormats();
  const findMedicine = useAppSelector(selectFindMedicine);

  return (item: ShownItem) => {
    const {genericName, directions, wording, quantity} = isSent(item)
      ? item
      : toPrintedItem(item, findMedicine(item.medicineId));
    const quantityText = quantity && wordQuantity(quantity, language);
    return {
      genericName,
      wording: wording[language],
      quantity: quantityText,
      /** The quantity is called a total, so that nobody takes it for a dose. */
      summary: [
        wording[language],
        quantityText && PHRASES[language].total(quantityText).replace(/ /g, '\u00a0'),
        wordGivenHere(item, language, date),
      ]
        .filter(Boolean)
        .join(' · '),
      isRead: directions !== null,
    };
  };
};

import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {mergeItems} from '../../../contract/rules/prescribing/mergeItems';
import {proposeItem} from '../../../contract/rules/prescribing/proposeItem';
import {toDraftItem} from '../../../contract/rules/prescribing/toDraftItem';
import type {Medicine} from '../../../contract/schemas/medicines';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {useHabits} from '../../features/api/groups/useHabits';
import {useToaster} from '../../features/toasts/useToaster';
import {DoseSheet} from './DoseSheet';

type ItemList = {
  read: () => readonly PrescriptionItem[];
  write: (items: PrescriptionItem[], groupId?: string) => void;
  limit: number;
};

/** Adds to a draft or a group, and says so when a medicine is there already or the list is full. */
export const useAddItems = ({read, write, limit}: ItemList) => {
  const {t} = useTranslation('prescribing');
  const toaster = useToaster();
  return useCallback(
    (offered: readonly PrescriptionItem[], groupId?: string) => {
      const before = read();
      const {items, hadRepeats} = mergeItems(
        before,
        offered.map(item => toDraftItem(item)),
      );
      if (items.length > limit) {
        toaster.problem({code: 'too_many', values: {limit}});
        return;
      }
      if (hadRepeats) {
        toaster.warning(t('draft.alreadyAdded'));
      }
      if (items.length > before.length) {
        write(items, groupId);
      }
    },
    [read, write, limit, toaster, t],
  );
};

/** One tap adds a medicine with its default dose, or opens `doseSheet` where it has none. */
export const usePickMedicine = (list: ItemList, ageYears?: number) => {
  const addItems = useAddItems(list);
  const {ownDefaults} = useHabits();
  const [unfinished, setUnfinished] = useState<PrescriptionItem>();
  const {read} = list;

  const pick = useCallback(
    (medicine: Medicine) => {
      const {item, isReady} = proposeItem(medicine, ownDefaults, ageYears);
      const isListed = read().some(({medicineId}) => medicineId === medicine.id);
      return isReady || isListed ? addItems([item]) : setUnfinished(item);
    },
    [ownDefaults, ageYears, read, addItems],
  );

  const doseSheet = unfinished && (
    <DoseSheet
      item={unfinished}
      onSave={item => addItems([item])}
      onClose={() => setUnfinished(undefined)}
    />
  );
  return {pick, addItems, doseSheet};
};

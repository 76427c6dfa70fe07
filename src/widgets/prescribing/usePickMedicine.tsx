import {weakMapMemoize} from '@reduxjs/toolkit';
import {useCallback, useMemo, useState} from 'react';

import {mergeItems, replaceItem} from '../../../contract/rules/prescribing/mergeItems';
import {type Proposal, proposeOrder} from '../../../contract/rules/prescribing/proposeOrder';
import {toDraftItem} from '../../../contract/rules/prescribing/toDraftItem';
import type {Medicine} from '../../../contract/schemas/medicines';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {useHabits} from '../../features/api/groups/useHabits';
import {selectFindMedicine} from '../../features/api/medicines/selectMedicines';
import {useAppSelector} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useReopen} from '../forms/useReopen';
import {DoseSheet} from './dose/DoseSheet';
import type {DosedPatient} from './useDosedPatient';

type ItemList = {
  id: string | undefined;
  read: () => readonly PrescriptionItem[];
  write: (items: PrescriptionItem[], groupId?: string) => void;
  limit: number;
};

const isListed = (items: readonly PrescriptionItem[], {medicineId}: PrescriptionItem) =>
  items.some(item => item.medicineId === medicineId);

export type Propose = (medicine: Medicine, directions?: string) => Proposal;

/** Adds to a draft or a group, and says if a medicine is there already or retired, or the list full. */
export const useAddItems = ({read, write, limit}: ItemList) => {
  const {t} = useTranslation('prescribing');
  const toaster = useToaster();
  const findMedicine = useAppSelector(selectFindMedicine);
  return useCallback(
    (offered: readonly PrescriptionItem[], groupId?: string, copy = toDraftItem) => {
      const before = read();
      const copies = offered.map(item => copy(item, findMedicine(item.medicineId)));
      const {items, hadRepeats} = mergeItems(before, copies);
      if (items.length > limit) {
        toaster.problem({code: 'too_many', values: {limit}});
        return;
      }
      const added = items.slice(before.length);
      const retired = added.filter(item => findMedicine(item.medicineId)?.isRetired);
      if (retired.length > 0) {
        toaster.warning(t('draft.addedRetired', {names: retired.map(({name}) => name).join(', ')}));
      }
      if (hadRepeats) {
        toaster.warning(t('draft.alreadyAdded'));
      }
      if (added.length > 0) {
        write(items, groupId);
      }
    },
    [read, write, limit, findMedicine, toaster, t],
  );
};

/** One tap adds a medicine with its usual dose, or opens `doseSheet` where that needs the doctor. */
export const usePickMedicine = (list: ItemList, patient?: DosedPatient) => {
  const addItems = useAddItems(list);
  const {ownDefaults} = useHabits();
  const findMedicine = useAppSelector(selectFindMedicine);
  const [unfinished, setUnfinished] = useState<PrescriptionItem>();
  const {id, read, write} = list;
  useReopen<PrescriptionItem>(['dose', id], kept =>
    setUnfinished(read().find(item => item.medicineId === kept.medicineId) ?? kept),
  );

  const propose = useMemo((): Propose => {
    const context = {ownDefaults, ageYears: patient?.ageYears, offerDose: patient?.offerDose};
    const proposeOnce = weakMapMemoize(proposeOrder);
    // Each search makes new objects, so the list's own is the key.
    return (medicine, directions = '') =>
      proposeOnce(findMedicine(medicine.id) ?? medicine, directions, context);
  }, [ownDefaults, patient, findMedicine]);

  const take = useCallback(
    ({item, isReady}: Proposal) =>
      isReady || isListed(read(), item) ? addItems([item]) : setUnfinished(item),
    [read, addItems],
  );
  const pick = useCallback((medicine: Medicine) => take(propose(medicine)), [take, propose]);

  // A reopened sheet may be for a medicine that is on the list already.
  const save = (opened: PrescriptionItem, item: PrescriptionItem) =>
    isListed(read(), opened)
      ? write(replaceItem(read(), opened, item))
      : addItems([item], undefined, () => item);

  const doseSheet = unfinished && (
    <DoseSheet
      item={unfinished}
      listId={id}
      listed={read()}
      patient={patient}
      onSave={item => save(unfinished, item)}
      onClose={() => setUnfinished(undefined)}
    />
  );
  return {propose, take, pick, addItems, doseSheet};
};

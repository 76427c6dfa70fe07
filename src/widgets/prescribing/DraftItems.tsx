import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {replaceItem, withoutItem} from '../../../contract/rules/prescribing/mergeItems';
import {isStarterDose} from '../../../contract/rules/prescribing/sameItems';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {useHabits} from '../../features/api/groups/useHabits';
import {useFindMedicine} from '../../features/api/medicines/useFindMedicine';
import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {DoseSheet} from './DoseSheet';
import {ItemRow} from './ItemRow';
import type {useOpenDraft} from './useOpenDraft';
import {useDirectionsText} from './useDirectionsText';
import {useDraftList} from './useDraftList';

type DraftItemsProps = {subject: VisitSubject} & Pick<
  ReturnType<typeof useOpenDraft>,
  'items' | 'check'
>;

export const DraftItems = ({subject, items, check}: DraftItemsProps) => {
  const {t} = useTranslation('prescribing');
  const {finding} = useSafetyWording();
  const describe = useDirectionsText();
  const findMedicine = useFindMedicine();
  const {sentStarterIds} = useHabits();
  const {read, write} = useDraftList(subject);
  const [edited, setEdited] = useState<PrescriptionItem>();
  const handleRemove = useCallback(
    (item: PrescriptionItem) => write(withoutItem(read(), item)),
    [read, write],
  );
  // Rows are drawn first and their notes a moment later. Finalise runs the checks for itself.
  const checkedItems = useDeferredValue(items);
  const {warnings, notes} = useMemo(() => check(checkedItems), [check, checkedItems]);
  const starterMark = t('draft.starterDose');

  const renderItem = (item: PrescriptionItem) => {
    const {medicineId, name} = item;
    const isUntried =
      isStarterDose(item, findMedicine(medicineId)) && !sentStarterIds.includes(medicineId);
    return (
      <ItemRow
        key={medicineId}
        item={item}
        directions={describe(item)}
        removeLabel={t('draft.remove', {name})}
        warningText={warnings
          .filter(warning => warning.medicineIds.includes(medicineId))
          .map(finding)
          .join('\n')}
        noteText={notes
          .filter(note => note.medicineId === medicineId)
          .map(finding)
          .join('\n')}
        mark={isUntried ? starterMark : undefined}
        onEdit={setEdited}
        onRemove={handleRemove}
      />
    );
  };

  return (
    <>
      <View role="list" aria-label={t('draft.title')}>
        {items.map(renderItem)}
      </View>
      {edited && (
        <DoseSheet
          item={edited}
          onSave={item => write(replaceItem(read(), item))}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
};

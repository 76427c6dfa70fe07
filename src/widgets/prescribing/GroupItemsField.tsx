import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {replaceItem, withoutItem} from '../../../contract/rules/prescribing/mergeItems';
import {MAX_GROUP_ITEMS} from '../../../contract/schemas/groups';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {space} from '../../shared/theme/metrics';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {DoseSheet} from './dose/DoseSheet';
import {ItemRow} from './ItemRow';
import {MedicineSearch} from './MedicineSearch';
import {useItemRow} from './useItemRow';
import {usePickMedicine} from './usePickMedicine';

type GroupItemsFieldProps = {
  /** A new group has none. */
  groupId: string | undefined;
  items: PrescriptionItem[];
  onChange: (items: PrescriptionItem[]) => void;
};

export const GroupItemsField = ({groupId, items, onChange}: GroupItemsFieldProps) => {
  const {t} = useTranslation('prescribing');
  const describe = useItemRow();
  const [edited, setEdited] = useState<PrescriptionItem>();
  const {propose, take, doseSheet} = usePickMedicine({
    id: groupId,
    read: () => items,
    write: next => onChange(next),
    limit: MAX_GROUP_ITEMS,
  });

  return (
    <>
      <MedicineSearch propose={propose} onTake={take} />
      <GroupedCard caption={t('groups.count', {used: items.length, limit: MAX_GROUP_ITEMS})}>
        {items.length === 0 && (
          <Text tone="secondary" isCentred style={styles.empty}>
            {t('groups.noItems')}
          </Text>
        )}
        <View role="list">
          {items.map(item => (
            <ItemRow
              key={item.medicineId}
              {...describe(item)}
              onEdit={setEdited}
              onRemove={() => onChange(withoutItem(items, item))}
            />
          ))}
        </View>
      </GroupedCard>
      {doseSheet}
      {edited && (
        <DoseSheet
          item={edited}
          listId={groupId}
          listed={items}
          onSave={item => onChange(replaceItem(items, edited, item))}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({empty: {padding: space.lg}});

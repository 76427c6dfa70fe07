import Repeat from 'lucide-react-native/icons/repeat';
import {StyleSheet} from 'react-native';

import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {useFormats} from '../../features/localisation/useFormats';
import {sizes, space} from '../../shared/theme/metrics';
import {DetailText} from '../../shared/ui/DetailText';
import {IconDisc} from '../../shared/ui/IconDisc';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useMedicineNames} from './useMedicineNames';

type RepeatLastRowProps = {date: string; items: PrescriptionItem[]; onPress: () => void};

export const RepeatLastRow = ({date, items, onPress}: RepeatLastRowProps) => {
  const {t} = useTranslation('prescribing');
  const {shortDate} = useFormats();
  const listNames = useMedicineNames();
  return (
    <ListRow
      title={t('picks.repeatLast', {date: shortDate(date)})}
      leading={<IconDisc icon={Repeat} size={36} />}
      shortcut="repeatLast"
      onPress={onPress}
      style={styles.row}>
      <DetailText numberOfLines={1}>{listNames(items)}</DetailText>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: sizes.control, paddingVertical: space.xs, paddingHorizontal: space.xs},
});

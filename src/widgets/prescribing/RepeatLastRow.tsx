import Repeat from 'lucide-react-native/icons/repeat';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {ShownPrescription} from '../../features/api/prescriptions/prescriptionsApi';
import {dateOfPrescription} from '../../features/api/prescriptions/useHistory';
import {useFormats} from '../../features/localisation/useFormats';
import {sizes, space} from '../../shared/theme/metrics';
import {DetailText} from '../../shared/ui/DetailText';
import {IconDisc} from '../../shared/ui/IconDisc';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useMedicineNames} from './useMedicineNames';

type RepeatLastRowProps = {last: ShownPrescription; onPress: () => void};

export const RepeatLastRow = ({last, onPress}: RepeatLastRowProps) => {
  const {t} = useTranslation('prescribing');
  const {shortDate} = useFormats();
  const listNames = useMedicineNames();
  return (
    <ListRow
      title={t('picks.repeatLast', {date: shortDate(dateOfPrescription(last))})}
      leading={<IconDisc icon={Repeat} size={36} />}
      onPress={onPress}
      style={styles.row}>
      <DetailText numberOfLines={1}>{listNames(last.items)}</DetailText>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: sizes.control, paddingVertical: space.xs, paddingHorizontal: space.xs},
});

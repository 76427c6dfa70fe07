import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {StyleSheet} from 'react-native';

import type {Medicine} from '../../../contract/schemas/medicines';
import {sizes, space} from '../../shared/theme/metrics';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';

type MedicineResultRowProps = {
  medicine: Medicine;
  subtitle: string;
  allergyText?: string;
  isHighlighted: boolean;
  onPick: (medicine: Medicine) => void;
};

export const MedicineResultRow = memo(
  ({medicine, subtitle, allergyText, isHighlighted, onPick}: MedicineResultRowProps) => (
    <ListRow
      title={medicine.name}
      subtitle={subtitle}
      leading={<InitialsBadge name={medicine.name.split(' ', 1).join()} size={36} />}
      recordId={medicine.id}
      isSelected={isHighlighted}
      onPress={() => onPick(medicine)}
      style={styles.row}>
      {!!allergyText && (
        <StatusTag tone="danger" icon={TriangleAlert} label={allergyText} style={styles.tag} />
      )}
    </ListRow>
  ),
);

const styles = StyleSheet.create({
  row: {minHeight: sizes.option, paddingVertical: space.sm, paddingHorizontal: space.sm},
  tag: {alignSelf: 'flex-start', marginTop: space.xs},
});

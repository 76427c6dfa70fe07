import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {StyleSheet} from 'react-native';

import type {Medicine} from '../../../contract/schemas/medicines';
import {colors} from '../../shared/theme/colors';
import {radii, sizes, space} from '../../shared/theme/metrics';
import {useRecordPress} from '../../shared/ui/rows/useRecordPress';
import {StatusTag} from '../../shared/ui/StatusTag';
import {Tappable} from '../../shared/ui/Tappable';
import {Text} from '../../shared/ui/Text';

type MedicineResultRowProps = {
  medicine: Medicine;
  subtitle: string;
  allergyText?: string;
  isHighlighted: boolean;
  onPick: (medicine: Medicine) => void;
};

/** Leaner than a `ListRow`, since each keystroke redraws six. */
export const MedicineResultRow = memo(
  ({medicine, subtitle, allergyText, isHighlighted, onPick}: MedicineResultRowProps) => {
    const press = useRecordPress(medicine.id, () => onPick(medicine));
    return (
      <Tappable {...press} style={[styles.row, isHighlighted && styles.highlighted]}>
        <Text variant="rowTitle">{medicine.name}</Text>
        <Text variant="small" tone="secondary">
          {subtitle}
        </Text>
        {!!allergyText && (
          <StatusTag tone="danger" icon={TriangleAlert} label={allergyText} style={styles.tag} />
        )}
      </Tappable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.option,
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: space.gutter,
    borderRadius: radii.row,
  },
  highlighted: {backgroundColor: colors.accent10},
  tag: {alignSelf: 'flex-start', marginTop: space.xs},
});

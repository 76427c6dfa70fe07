import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {StyleSheet} from 'react-native';

import type {Proposal} from '../../../contract/rules/prescribing/proposeOrder';
import {colors} from '../../shared/theme/colors';
import {radii, sizes, space} from '../../shared/theme/metrics';
import {useRecordPress} from '../../shared/ui/rows/useRecordPress';
import {StatusTag} from '../../shared/ui/StatusTag';
import {Tappable} from '../../shared/ui/Tappable';
import {Text} from '../../shared/ui/Text';

type MedicineResultRowProps = {
  proposal: Proposal;
  /** Its generic name, or the other spelling that was typed. */
  alias?: string | null;
  /** What a tap adds, or else what it asks for. */
  outcome: string;
  /** Why it may not be the medicine that was typed. */
  matchText?: string;
  allergyText?: string;
  isHighlighted: boolean;
  onTake: (proposal: Proposal) => void;
};

/** Leaner than a `ListRow`, since each keystroke redraws six. */
export const MedicineResultRow = memo(
  ({
    proposal,
    alias,
    outcome,
    matchText,
    allergyText,
    isHighlighted,
    onTake,
  }: MedicineResultRowProps) => {
    const press = useRecordPress(proposal.item.medicineId, () => onTake(proposal));
    return (
      <Tappable {...press} style={[styles.row, isHighlighted && styles.highlighted]}>
        <Text variant="medicine">{proposal.item.name}</Text>
        <Text variant="directions">{alias ? `${alias}\n${outcome}` : outcome}</Text>
        {!!matchText && (
          <Text variant="small" tone="warning" style={styles.match}>
            {matchText}
          </Text>
        )}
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
  match: {fontWeight: '600'},
  tag: {alignSelf: 'flex-start', marginTop: space.xs},
});

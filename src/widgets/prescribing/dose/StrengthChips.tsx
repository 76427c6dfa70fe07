import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {siblingStrengths} from '../../../../contract/rules/medicines/siblingStrengths';
import type {Medicine} from '../../../../contract/schemas/medicines';
import {selectAllMedicines} from '../../../features/api/medicines/selectMedicines';
import {useAppSelector} from '../../../features/redux/hooks';
import {Chip} from '../../../shared/ui/Chip';
import {ChipRow} from '../../../shared/ui/ChipRow';
import {useTranslation} from '../../../shared/ui/useTranslation';

type StrengthChipsProps = {
  medicine: Medicine;
  /** Medicines that other items hold, which this one may not become. */
  takenIds: string[];
  onChange: (medicine: Medicine) => void;
};

export const StrengthChips = ({medicine, takenIds, onChange}: StrengthChipsProps) => {
  const {t} = useTranslation('prescribing');
  const all = useAppSelector(selectAllMedicines);
  const strengths = useMemo(() => siblingStrengths(medicine, all ?? []), [medicine, all]);

  const renderStrength = (each: Medicine) => {
    const label = each.strength ?? each.name;
    const isTaken = takenIds.includes(each.id);
    return (
      <Chip
        key={each.id}
        isCompact
        label={isTaken ? `${label} · ${t('draft.alreadyAdded')}` : label}
        isSelected={each.id === medicine.id}
        isDisabled={isTaken}
        onPress={() => onChange(each)}
      />
    );
  };

  return (
    strengths.length > 1 && (
      <ChipRow role="radiogroup" aria-label={t('dose.strength')} isSingleLine style={styles.chips}>
        {strengths.map(renderStrength)}
      </ChipRow>
    )
  );
};

const styles = StyleSheet.create({chips: {flexShrink: 1}});

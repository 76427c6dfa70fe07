import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';

import {Chip} from '../../shared/ui/Chip';
import {useTranslation} from '../../shared/ui/useTranslation';

type FilterChipProps = {
  label: string;
  /** What the filter is set to. The chip then shows this, and offers to remove it. */
  chosen?: string;
  icon?: LucideIcon;
  onPress: () => void;
};

export const FilterChip = ({label, chosen, icon = ChevronDown, onPress}: FilterChipProps) => {
  const {t} = useTranslation('audit');
  return (
    <Chip
      role="button"
      tone="accent"
      isCompact
      isSelected={!!chosen}
      label={chosen ?? label}
      accessibilityLabel={chosen && t('removeFilter', {name: chosen})}
      trailingIcon={chosen ? X : icon}
      onPress={onPress}
    />
  );
};

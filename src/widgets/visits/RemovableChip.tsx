import X from 'lucide-react-native/icons/x';

import {Chip} from '../../shared/ui/Chip';
import {useTranslation} from '../../shared/ui/useTranslation';

export const RemovableChip = ({label, onRemove}: {label: string; onRemove: () => void}) => (
  <Chip
    isCompact
    label={label}
    trailingIcon={X}
    accessibilityLabel={useTranslation('prescribing').t('draft.remove', {name: label})}
    onPress={onRemove}
  />
);

import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../shared/ui/Chip';

export const RemovableChip = ({label, onRemove}: {label: string; onRemove: () => void}) => (
  <Chip
    isCompact
    label={label}
    trailingIcon={X}
    accessibilityLabel={useTranslation('prescribing').t('draft.remove', {name: label})}
    onPress={onRemove}
  />
);

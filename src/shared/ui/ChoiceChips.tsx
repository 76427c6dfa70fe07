import type {StyleProp, ViewStyle} from 'react-native';

import {Chip} from './Chip';
import {ChipRow} from './ChipRow';
import type {Option} from './option';

type ChoiceChipsProps<Value> = {
  /** Names the choice for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isCompact?: boolean;
  isSingleLine?: boolean;
  style?: StyleProp<ViewStyle>;
  chipStyle?: StyleProp<ViewStyle>;
};

export const ChoiceChips = <Value,>({
  label,
  options,
  value,
  onChange,
  isCompact,
  chipStyle,
  ...rest
}: ChoiceChipsProps<Value>) => (
  <ChipRow role="radiogroup" aria-label={label} {...rest}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        label={option.label}
        icon={option.icon}
        isCompact={isCompact}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
        style={chipStyle}
      />
    ))}
  </ChipRow>
);

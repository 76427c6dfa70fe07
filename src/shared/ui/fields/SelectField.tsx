import {useState} from 'react';
import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {radii, space} from '../../theme/metrics';
import {Icon} from '../Icon';
import {OptionSheet} from '../modals/OptionSheet';
import type {Option} from '../option';
import {Tappable} from '../Tappable';
import {Text} from '../Text';
import {FieldPill} from './FieldPill';
import {type FieldProps, FieldShell} from './FieldShell';

export type SelectFieldProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  icon?: LucideIcon;
};

export const SelectField = <Value,>({
  options,
  value,
  onChange,
  placeholder,
  icon,
  ...shell
}: SelectFieldProps<Value>) => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('fields.choose');

  return (
    <FieldShell {...shell}>
      <Tappable
        aria-label={`${shell.label}: ${shown}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={styles.target}>
        <FieldPill
          icon={icon}
          isFocused={isOpen}
          isInvalid={Boolean(shell.error)}
          style={styles.pill}>
          <Text variant="value" tone={chosen ? 'ink' : 'secondary'} style={styles.value}>
            {shown}
          </Text>
          <Icon icon={ChevronDown} />
        </FieldPill>
      </Tappable>
      {isOpen && (
        <OptionSheet
          title={shell.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldShell>
  );
};

const styles = StyleSheet.create({
  target: {borderRadius: radii.control},
  pill: {paddingRight: space.gutter},
  value: {flex: 1, paddingHorizontal: 14, paddingVertical: space.sm},
});

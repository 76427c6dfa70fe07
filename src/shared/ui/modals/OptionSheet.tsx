import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';

import {colors} from '../../theme/colors';
import {radii, sizes, space} from '../../theme/metrics';
import {Button} from '../Button';
import {DetailText} from '../DetailText';
import {Icon} from '../Icon';
import type {Option} from '../option';
import {Tappable} from '../Tappable';
import {Text} from '../Text';
import {useTranslation} from '../useTranslation';
import {Sheet} from './Sheet';

type OptionSheetProps<Value> = {
  isOpen?: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  /** The current choice. Leave out for a menu of actions. */
  value?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
};

export const OptionSheet = <Value,>({
  options,
  value,
  onSelect,
  ...sheet
}: OptionSheetProps<Value>) => {
  const {t} = useTranslation();

  return (
    <Sheet
      {...sheet}
      footer={<Button variant="grey" label={t('actions.cancel')} onPress={sheet.onClose} />}>
      <View>
        {options.map(option => {
          const isChosen = option.value === value;
          return (
            <Tappable
              key={String(option.value)}
              aria-current={isChosen}
              accessibilityState={{selected: isChosen}}
              onPress={() => {
                sheet.onClose();
                onSelect(option.value);
              }}
              style={[styles.option, isChosen && styles.chosen]}>
              {option.icon && (
                <Icon icon={option.icon} color={option.isDanger ? colors.danger : colors.icon} />
              )}
              <View style={styles.textBlock}>
                <Text variant="value" tone={option.isDanger ? 'danger' : 'ink'}>
                  {option.label}
                </Text>
                <DetailText>{option.detail}</DetailText>
              </View>
              {isChosen && <Icon icon={Check} color={colors.accent} />}
            </Tappable>
          );
        })}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.option,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radii.row,
  },
  chosen: {backgroundColor: colors.accent10},
  textBlock: {flex: 1, gap: 2},
});

import {StyleSheet, View} from 'react-native';

import {colors} from '../../shared/theme/colors';
import {radii, space, widths} from '../../shared/theme/metrics';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {type Shortcut, SHORTCUTS} from '../../shared/ui/shortcuts';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

const PLAIN_KEYS = {choose: '↑ ↓ Enter', save: 'Ctrl+Enter', close: 'Esc'};
const LISTED = Object.entries({...SHORTCUTS, ...PLAIN_KEYS}) as [
  Shortcut | keyof typeof PLAIN_KEYS,
  string,
][];

export const ShortcutsSheet = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation('device', {keyPrefix: 'shortcuts'});

  return (
    <Sheet title={t('title')} subtitle={t('hint')} maxWidth={widths.dialog} onClose={onClose}>
      {LISTED.map(([name, keys]) => (
        <View key={name} style={styles.row}>
          <Text style={styles.action}>{t(name)}</Text>
          <Text variant="label" style={styles.keys}>
            {keys}
          </Text>
        </View>
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.gutter},
  action: {flex: 1},
  keys: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.tick,
    backgroundColor: colors.field,
  },
});

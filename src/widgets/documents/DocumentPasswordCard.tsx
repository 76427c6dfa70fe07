import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {colors} from '../../shared/theme/colors';
import {radii, space, widths} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {TextField} from '../../shared/ui/fields/TextField';
import {Text} from '../../shared/ui/Text';

type DocumentPasswordCardProps = {
  isWrong: boolean;
  onSubmit: (password: string) => void;
  style?: StyleProp<ViewStyle>;
};

export const DocumentPasswordCard = ({isWrong, onSubmit, style}: DocumentPasswordCardProps) => {
  const {t} = useTranslation('device');
  const [password, setPassword] = useState('');

  const handleSubmit = () => password && onSubmit(password);

  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      style={style}
      contentContainerStyle={styles.content}>
      <View style={styles.card}>
        <Text role="heading" aria-level={2} variant="title" isCentred>
          {t('viewer.lockedTitle')}
        </Text>
        <Text tone="secondary" isCentred>
          {t('viewer.lockedText')}
        </Text>
        <TextField
          autoFocus
          kind="password"
          autoComplete="off"
          label={t('viewer.password')}
          value={password}
          error={isWrong && !password ? t('viewer.wrongPassword') : undefined}
          onChangeText={setPassword}
          onSubmitEditing={handleSubmit}
        />
        <Button label={t('viewer.open')} isDisabled={!password} onPress={handleSubmit} />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {alignItems: 'center', padding: space.gutter},
  card: {
    width: '100%',
    maxWidth: widths.dialog,
    gap: space.gutter,
    paddingVertical: space.xl,
    paddingHorizontal: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});

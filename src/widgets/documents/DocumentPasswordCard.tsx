import {ScrollView, StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import * as z from 'zod';

import {colors} from '../../shared/theme/colors';
import {radii, space, widths} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';

type DocumentPasswordCardProps = {
  isWrong: boolean;
  onSubmit: (password: string) => void;
  style?: StyleProp<ViewStyle>;
};

export const DocumentPasswordCard = ({isWrong, onSubmit, style}: DocumentPasswordCardProps) => {
  const {t} = useTranslation('device');
  const form = useAppForm({
    schema: z.object({password: z.string()}),
    defaultValues: {password: ''},
    keep: false,
    onSubmit: ({password}) => password && onSubmit(password),
  });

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
        <FormTextField
          form={form}
          name="password"
          autoFocus
          kind="password"
          autoComplete="off"
          label={t('viewer.password')}

          error={isWrong && !form.isDirty ? t('viewer.wrongPassword') : undefined}
        />
        <Button label={t('viewer.open')} isDisabled={!form.isDirty} onPress={form.submit} />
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

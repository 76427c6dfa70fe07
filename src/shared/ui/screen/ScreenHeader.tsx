import type {ReactNode} from 'react';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {StyleSheet, View} from 'react-native';

import {FIXED_PART_SCALE} from '../../theme/largeText';
import {sizes, space} from '../../theme/metrics';
import {useLayout} from '../../theme/useLayout';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {useTranslation} from '../useTranslation';
import {HeaderRefresh} from './HeaderRefresh';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
};

export const ScreenHeader = ({title, subtitle, onBack, actions}: ScreenHeaderProps) => {
  const {t} = useTranslation();
  const {isWide} = useLayout();

  return (
    <View style={[styles.header, isWide && styles.wide]}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('actions.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={styles.textBlock}>
        <Text
          role="heading"
          variant={isWide ? 'headline' : 'header'}
          numberOfLines={2}
          maxFontSizeMultiplier={FIXED_PART_SCALE}>
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="small"
            tone="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={FIXED_PART_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      <HeaderRefresh />
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
  },
  wide: {minHeight: 84},
  back: {marginLeft: -space.sm},
  textBlock: {flex: 1},
});

import {ActivityIndicator, type ActivityIndicatorProps} from 'react-native';

import {colors} from '../theme/colors';
import {useTranslation} from './useTranslation';

export const Spinner = (props: ActivityIndicatorProps) => {
  const {t} = useTranslation();
  return <ActivityIndicator aria-label={t('states.loading')} color={colors.accent} {...props} />;
};

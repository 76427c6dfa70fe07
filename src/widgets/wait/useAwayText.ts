import {useTranslation} from 'react-i18next';

import {useNow} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';

export const useAwayText = (awayUntil: string | null, utcOffsetMin: number) => {
  const {t} = useTranslation('wait');
  const {time} = useFormats();
  const now = useNow();
  return awayUntil && new Date(awayUntil) > now
    ? t('awayUntil', {time: time(awayUntil, utcOffsetMin)})
    : undefined;
};

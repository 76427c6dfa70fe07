import {useTranslation} from 'react-i18next';

import {useIsAhead} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';

export const useAwayText = (awayUntil: string | null, utcOffsetMin: number) => {
  const {t} = useTranslation('wait');
  const {time} = useFormats();
  const isAway = useIsAhead(awayUntil);
  return awayUntil && isAway ? t('awayUntil', {time: time(awayUntil, utcOffsetMin)}) : undefined;
};

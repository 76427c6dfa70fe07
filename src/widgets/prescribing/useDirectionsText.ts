import {weakMapMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Directions} from '../../../contract/schemas/prescriptions';
import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';

/** One line such as "1 tablet · Morning and night · 5 days · After food". */
export const useDirectionsText = () => {
  const {t} = useTranslation();
  const wording = useSafetyWording();
  return useMemo(
    () =>
      weakMapMemoize(({dose, frequency, days, instructions}: Directions) =>
        [
          wording.dose(dose),
          wording.frequency(frequency),
          days > 0 && t('units.days', {count: days}).replace(' ', '\u00a0'),
          wording.instructions(instructions),
        ]
          .filter(Boolean)
          .join(' · '),
      ),
    [t, wording],
  );
};

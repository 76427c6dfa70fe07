import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {dateAfter, FOLLOW_UP_INTERVAL_NAMES} from '../../../contract/rules/followUps';
import {useToday} from '../../features/clock/useClock';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';

type IntervalChipsProps = {
  dueDate?: string;
  onChoose: (dueDate: string) => void;
  children?: ReactNode;
};

export const IntervalChips = ({dueDate, onChoose, children}: IntervalChipsProps) => {
  const {t} = useTranslation('followUps');
  const today = useToday();

  return (
    <ChipRow role="group" aria-label={t('title')}>
      {FOLLOW_UP_INTERVAL_NAMES.map(interval => {
        const date = dateAfter(today, interval);
        return (
          <Chip
            key={interval}
            isCompact
            label={t(`intervals.${interval}`)}
            isSelected={date === dueDate}
            onPress={() => onChoose(date)}
          />
        );
      })}
      {children}
    </ChipRow>
  );
};

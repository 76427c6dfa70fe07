import type {ReactNode} from 'react';

import {dueDateAfter, FOLLOW_UP_INTERVAL_NAMES} from '../../../contract/rules/followUps';
import {useToday} from '../../features/clock/useClock';
import {useAppSelector} from '../../features/redux/hooks';
import {selectHours} from '../../features/session/sessionSlice';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {useTranslation} from '../../shared/ui/useTranslation';

type IntervalChipsProps = {
  doctorId: string;
  dueDate?: string;
  onChoose: (dueDate: string) => void;
  children?: ReactNode;
};

export const IntervalChips = ({doctorId, dueDate, onChoose, children}: IntervalChipsProps) => {
  const {t} = useTranslation('followUps');
  const today = useToday();
  const hours = useAppSelector(state => selectHours(state, doctorId));

  return (
    <ChipRow role="group" aria-label={t('title')}>
      {FOLLOW_UP_INTERVAL_NAMES.map(interval => {
        const date = dueDateAfter(today, interval, hours);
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

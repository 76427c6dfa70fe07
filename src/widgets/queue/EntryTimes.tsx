import {createContext, useContext} from 'react';

import {minutesSince, positionBehind} from '../../../contract/rules/queue/positions';
import {useNow} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppSelector} from '../../features/redux/hooks';
import {useTranslation} from '../../shared/ui/useTranslation';

// These two are all that re-renders on an untouched queue. Each goes inside a `Text`.

export const MinutesSince = ({instant}: {instant: string}) =>
  useFormats().minutes(minutesSince(instant, useNow()));

/** For a waiting entry, with the start of the consultation under way. */
export type Standing = {peopleAhead?: number; calledAt?: string | null};

export const StandingContext = createContext<Standing>({});

type QueuePositionProps = {
  availableAt?: string | null;
  isShort?: boolean;
};

export const QueuePosition = ({availableAt, isShort}: QueuePositionProps) => {
  const {t} = useTranslation('queue');
  const formats = useFormats();
  const {peopleAhead = 0, calledAt} = useContext(StandingContext);
  const avgConsultMin = useAppSelector(state => state.session.clinic?.avgConsultMin ?? 0);
  const {position, estimatedWaitMin} = positionBehind(peopleAhead, calledAt, {
    avgConsultMin,
    availableAt,
    now: useNow(),
  });
  return t(isShort ? 'shortPlace' : 'place', {position, wait: formats.minutes(estimatedWaitMin)});
};

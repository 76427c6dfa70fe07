import {selectOwnLine} from '../../features/api/queue/selectQueue';
import {useAppSelector} from '../../features/redux/hooks';
import {useOpenEntry} from './useOpenEntry';

/** The first patient who is waiting at the clinic for the signed-in doctor. */
export const useNextPatient = () => {
  const openEntry = useOpenEntry();
  const next = useAppSelector(state => {
    const waiting = selectOwnLine(state)?.waiting ?? [];
    return waiting.find(entry => entry.arrivedAt) ?? waiting.at(0);
  });
  return {next, open: async () => next && openEntry(next)};
};

import {useState} from 'react';

import {selectLines, selectQueue} from '../../features/api/queue/selectQueue';
import {useAppSelector} from '../../features/redux/hooks';
import {lazyPart} from '../../shared/ui/lazyPart';
import {useReopen} from '../forms/useReopen';
import type {Step} from './EntrySheets';

const EntrySheets = lazyPart(() => import('./EntrySheets').then(m => m.EntrySheets));

/**
 * Everything that can be done with an entry. The menu follows the entry while it is open.
 * The one that is given a doctor's ID reopens an unfinished complaint in their queue.
 */
export const useEntryMenu = (ownDoctorId?: string) => {
  const [entryId, setEntryId] = useState<string>();
  const [step, setStep] = useState<Step>('menu');
  const entry = useAppSelector(state => selectQueue(state).find(({id}) => id === entryId));
  const line = useAppSelector(state =>
    selectLines(state).find(({doctorId}) => doctorId === entry?.doctorId),
  );

  const show = (id: string | undefined, next: Step) => {
    setEntryId(id);
    setStep(next);
  };

  useReopen<{id: string}>(['complaint', ownDoctorId], ({id}) => show(id, 'complaint'));

  return {
    openMenu: setEntryId,
    menu: entry && line && (
      <EntrySheets
        entry={entry}
        line={line}
        step={step}
        onStep={next => show(entry.id, next)}
        onClose={() => show(undefined, 'menu')}
      />
    ),
  };
};

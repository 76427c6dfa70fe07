import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';

import {moveBetween} from '../../../contract/rules/queue/moves';
import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import type {QueueChange} from '../../features/api/queue/queueWrites';
import type {Line} from '../../features/api/queue/selectQueue';
import {useChangeEntry} from '../../features/api/queue/useQueue';
import {useToaster} from '../../features/toasts/useToaster';
import type {Option} from '../../shared/ui/option';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useDiscardWrite} from '../outbox/useDiscardWrite';
import {useMayJoin} from './useMayJoin';

export type EntryAction = Omit<Option<string>, 'value'> & {isOffered: boolean; run: () => unknown};

/** The moves that an entry allows: those that keep it in the queue, and those that take it out. */
export const useEntryActions = (entry: ShownEntry, line: Line) => {
  const {t} = useTranslation(['queue', 'common']);
  const changeEntry = useChangeEntry();
  const discardWrite = useDiscardWrite();
  const toaster = useToaster();
  const mayJoin = useMayJoin();
  const {joiningKey} = entry;
  const waiting = line.waiting.filter(other => !other.joiningKey);
  const position = waiting.findIndex(other => other.id === entry.id);
  const isWaiting = position >= 0;
  const behind = isWaiting ? waiting.length - position - 1 : 0;
  const moveToWaiting = moveBetween(entry.status, 'waiting');

  const change = (input: QueueChange) => () => changeEntry(entry, input);
  const moveBefore = (index: number) => change({beforeId: waiting[index]?.id ?? null});
  const restore = async () =>
    (await mayJoin({...entry.patient, id: entry.patientId}, entry.doctorId)) &&
    changeEntry(entry, {status: 'waiting'});
  const close = (status: 'no_show' | 'removed') => async () => {
    if (await changeEntry(entry, {status})) {
      toaster.about(entry.patient.name).success(t(`closed.${status}`, {token: entry.token}), {
        label: t('common:actions.undo'),
        onPress: restore,
      });
    }
  };

  const staying: EntryAction[] = [
    {
      label: t('moves.arrived'),
      icon: MapPinCheck,
      isOffered: isWaiting && !entry.arrivedAt,
      run: change({arrived: true}),
    },
    {
      label: t(moveToWaiting === 'restore' ? 'moves.restore' : 'moves.sendBack'),
      icon: Undo2,
      isOffered: !!moveToWaiting,
      run: moveToWaiting === 'restore' ? restore : change({status: 'waiting'}),
    },
    {label: t('moves.toFront'), icon: ArrowUpToLine, isOffered: position > 1, run: moveBefore(0)},
    {label: t('moves.up'), icon: ArrowUp, isOffered: position > 0, run: moveBefore(position - 1)},
    {label: t('moves.down'), icon: ArrowDown, isOffered: behind > 0, run: moveBefore(position + 2)},
    {
      label: t('moves.toEnd'),
      icon: ArrowDownToLine,
      isOffered: behind > 1,
      run: moveBefore(waiting.length),
    },
  ];
  const leaving: EntryAction[] = [
    {label: t('moves.noShow'), icon: UserX, isOffered: isWaiting, run: close('no_show')},
    {
      label: t('moves.remove'),
      icon: X,
      isDanger: true,
      isOffered: isWaiting,
      run: close('removed'),
    },
    {
      label: t('moves.cancelJoining'),
      icon: X,
      isDanger: true,
      isOffered: !!joiningKey && !entry.visitId,
      run: () => joiningKey && discardWrite(joiningKey),
    },
  ];
  return {staying, leaving};
};

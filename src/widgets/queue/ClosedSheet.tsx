import ListChecks from 'lucide-react-native/icons/list-checks';

import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import type {Line} from '../../features/api/queue/selectQueue';
import {useQueueSource} from '../../features/api/queue/useQueue';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {DataList} from '../../shared/ui/lists/DataList';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {useTranslation} from '../../shared/ui/useTranslation';
import {EntryRow} from './EntryRow';
import {useEntryMenu} from './useEntryMenu';

export const ClosedSheet = ({line, onClose}: {line: Line; onClose: () => void}) => {
  const {t} = useTranslation('queue');
  const navigation = useAppNavigation();
  const source = useQueueSource();
  const {menu, openMenu} = useEntryMenu();

  const handleOpen = ({patientId}: ShownEntry) => {
    onClose();
    navigation.navigate('PatientDetail', {patientId});
  };

  return (
    <Sheet title={t('earlier.title')} subtitle={line.doctor?.displayName} hasList onClose={onClose}>
      <DataList
        source={{...source, items: line.closed}}
        keyOf={entry => entry.id}
        renderRow={entry => <EntryRow entry={entry} onPress={handleOpen} onMore={openMenu} />}
        empty={{icon: ListChecks, text: t('earlier.empty')}}
      />
      {menu}
    </Sheet>
  );
};

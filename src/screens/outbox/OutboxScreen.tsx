import CloudCheck from 'lucide-react-native/icons/cloud-check';
import {useMemo} from 'react';

import {sendNow} from '../../features/outbox/outboxActions';
import {selectListedWrites} from '../../features/outbox/outboxSlice';
import {needsAttention} from '../../features/outbox/write';
import {useAppDispatch, useAppSelector, useIsOffline} from '../../features/redux/hooks';
import {Button} from '../../shared/ui/Button';
import {DataList} from '../../shared/ui/lists/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {WriteCard} from '../../widgets/outbox/WriteCard';

export const OutboxScreen = () => {
  const {t} = useTranslation(['outbox', 'common']);
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const writes = useAppSelector(selectListedWrites);
  const waiting = useMemo(() => writes.filter(write => !needsAttention(write)), [writes]);
  const items = useMemo(() => [...writes.filter(needsAttention), ...waiting], [writes, waiting]);
  const handleSend = () => dispatch(sendNow());

  return (
    <Screen
      title={t('title')}
      width="form"
      footer={waiting.length > 0 && <Button label={t('sendNow')} onPress={handleSend} />}>
      <DataList
        source={{items, isOffline, isLoading: false, refresh: handleSend}}
        keyOf={write => write.key}
        captionOf={write => t(needsAttention(write) ? 'attention' : 'common:states.willSend')}
        renderRow={write => <WriteCard write={write} />}
        empty={{icon: CloudCheck, title: t('emptyTitle'), text: t('emptyText')}}
      />
    </Screen>
  );
};

import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';

import type {OpenSession} from '../../../contract/schemas/members';
import {useOpenSessionsInfiniteQuery} from '../../features/api/accounts/accountApi';
import {accountRequests} from '../../features/api/accounts/accountRequests';
import {useRequest} from '../../features/cache/useRequest';
import {usePagedSource} from '../../features/cache/useSource';
import {useFormats} from '../../features/localisation/useFormats';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {DataList} from '../../shared/ui/lists/DataList';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {Screen} from '../../shared/ui/screen/Screen';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';

export const SessionsScreen = () => {
  const {t} = useTranslation('accounts');
  const formats = useFormats();
  const toaster = useToaster();
  const source = usePagedSource(
    useOpenSessionsInfiniteQuery(undefined, {refetchOnMountOrArgChange: true}),
  );
  const endSession = useRequest(accountRequests.endSession);
  const endOthers = useRequest(accountRequests.endOtherSessions);
  const hasOthers = source.items?.some(({isCurrent}) => !isCurrent);

  const renderRow = ({id, deviceName, createdAt, isCurrent}: OpenSession) => {
    const device = deviceName || t('sessions.unknown');
    return (
      <ListRow
        icon={MonitorSmartphone}
        iconTone={isCurrent ? 'accent' : 'neutral'}
        title={device}
        subtitle={t('sessions.since', {when: formats.dateTime(createdAt)})}
        trailing={isCurrent && <StatusTag tone="accent" label={t('sessions.current')} />}
        actions={
          !isCurrent && (
            <Button
              variant="link"
              label={t('signOut')}
              accessibilityLabel={t('sessions.end', {device})}
              onPress={() => endSession({id}).catch(toaster.problem)}
            />
          )
        }
      />
    );
  };

  return (
    <Screen
      title={t('sessions.title')}
      footer={
        hasOthers && (
          <Button
            variant="tint"
            label={t('sessions.endOthers')}
            onPress={() => endOthers().catch(toaster.problem)}
          />
        )
      }>
      <DataList
        source={source}
        keyOf={({id}) => id}
        renderRow={renderRow}
        empty={{icon: MonitorSmartphone, text: t('sessions.none')}}
      />
    </Screen>
  );
};

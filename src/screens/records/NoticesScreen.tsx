import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';

import {readNotices} from '../../features/api/notices/noticesApi';
import {useNotices} from '../../features/api/notices/useNotices';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import {IconButton} from '../../shared/ui/IconButton';
import {DataList} from '../../shared/ui/lists/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {EnableBannersNotice} from '../../widgets/notices/EnableBannersNotice';
import {NoticeRow} from '../../widgets/notices/NoticeRow';

export const NoticesScreen = () => {
  const {t} = useTranslation('notices');
  const {day} = useTimeFormats();
  const send = useSend();
  const toaster = useToaster();
  const source = useNotices();

  return (
    <Screen
      title={t('title')}
      actions={
        source.unreadCount > 0 && (
          <IconButton
            variant="tint"
            icon={CheckCheck}
            label={t('readAll')}
            onPress={() => send(readNotices({})).catch(toaster.problem)}
          />
        )
      }>
      <DataList
        source={source}
        header={<EnableBannersNotice />}
        keyOf={notice => notice.id}
        captionOf={notice => day(notice.createdAt)}
        renderRow={notice => <NoticeRow notice={notice} />}
        empty={{icon: Bell, title: t('emptyTitle'), text: t('emptyText')}}
      />
    </Screen>
  );
};

import Bell from 'lucide-react-native/icons/bell';

import {useNotices} from '../../features/api/notices/useNotices';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {IconButton} from '../../shared/ui/IconButton';
import {useTranslation} from '../../shared/ui/useTranslation';

export const NoticeBell = ({variant}: {variant?: 'plain' | 'glass'}) => {
  const {t} = useTranslation('notices');
  const navigation = useAppNavigation();
  const {unreadCount} = useNotices();

  return (
    <IconButton
      icon={Bell}
      variant={variant}
      label={unreadCount > 0 ? t('titleWithUnread', {unread: unreadCount}) : t('title')}
      count={unreadCount || undefined}
      onPress={() => navigation.navigate('Notices')}
    />
  );
};

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Pill from 'lucide-react-native/icons/pill';
import UsersRound from 'lucide-react-native/icons/users-round';
import {StyleSheet, View} from 'react-native';

import {NOTICE_SUBJECTS} from '../../../contract/schemas/noticeKinds';
import type {Notice} from '../../../contract/schemas/notices';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {colors} from '../../shared/theme/colors';
import {radii} from '../../shared/theme/metrics';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {isCriticalNotice} from './isCriticalNotice';
import {useNoticeName} from './useNoticeName';
import {useNoticeWording} from './useNoticeWording';
import {useOpenNotice} from './useOpenNotice';

const ICONS = {
  waitEntry: Hourglass,
  followUp: CalendarDays,
  appointment: CalendarDays,
  doctor: CalendarDays,
  report: FileText,
  letter: FilePenLine,
  order: FlaskConical,
  prescription: Pill,
  patient: MessageSquareWarning,
  member: UsersRound,
};

export const NoticeRow = ({notice}: {notice: Notice}) => {
  const {t} = useTranslation('notices');
  const {time} = useTimeFormats();
  const open = useOpenNotice();
  const {title, body} = useNoticeWording()(notice);
  const name = useNoticeName()(notice);

  return (
    <ListRow
      title={title}
      subtitle={name ? `${name} · ${body}` : body}
      note={time(notice.createdAt)}
      icon={ICONS[NOTICE_SUBJECTS[notice.kind]]}
      iconTone={isCriticalNotice(notice) ? 'danger' : 'accent'}
      trailing={
        !notice.readAt && <View role="img" aria-label={t('unread')} style={styles.unread} />
      }
      onPress={() => open(notice)}
    />
  );
};

const styles = StyleSheet.create({
  unread: {width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.unread},
});

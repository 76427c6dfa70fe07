import {useTranslation} from 'react-i18next';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pill from 'lucide-react-native/icons/pill';
import Tv from 'lucide-react-native/icons/tv';
import UsersRound from 'lucide-react-native/icons/users-round';

import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useMember} from '../../features/session/useSession';
import {Card} from '../../shared/ui/Card';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';

/** Links to every screen that needs the admin flag. */
export const ManageCard = () => {
  const {t} = useTranslation(['admin', 'common']);
  const {navigate} = useAppNavigation();
  const lacksDeskTabs = useMember()?.role === 'doctor';
  return (
    <Card variant="rows">
      {lacksDeskTabs && (
        <SettingsRow
          icon={ListOrdered}
          label={t('manage.waitlist')}
          onPress={() => navigate('Waitlist')}
        />
      )}
      {lacksDeskTabs && (
        <SettingsRow
          icon={CalendarClock}
          label={t('common:tabs.followUps')}
          onPress={() => navigate('FollowUps')}
        />
      )}
      <SettingsRow
        icon={UsersRound}
        label={t('members.title')}
        onPress={() => navigate('Members')}
      />
      <SettingsRow
        icon={FlaskConical}
        label={t('manage.centres')}
        onPress={() => navigate('Centres')}
      />
      <SettingsRow icon={Layers} label={t('manage.groups')} onPress={() => navigate('Groups')} />
      <SettingsRow
        icon={Pill}
        label={t('manage.medicines')}
        onPress={() => navigate('ClinicMedicines')}
      />
      <SettingsRow
        icon={Tv}
        label={t('manage.displays')}
        onPress={() => navigate('DisplayLinks')}
      />
    </Card>
  );
};

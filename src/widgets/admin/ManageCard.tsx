import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pill from 'lucide-react-native/icons/pill';
import Tv from 'lucide-react-native/icons/tv';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';

import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useMember} from '../../features/session/useSession';
import {Card} from '../../shared/ui/Card';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {RequireTwoStepRow} from './RequireTwoStepRow';

const DESK_LINKS = [
  {screen: 'Waitlist', icon: ListOrdered, label: 'manage.waitlist'},
  {screen: 'FollowUps', icon: CalendarClock, label: 'common:tabs.followUps'},
] as const;

const ADMIN_LINKS = [
  {screen: 'Members', icon: UsersRound, label: 'members.title'},
  {screen: 'Centres', icon: FlaskConical, label: 'manage.centres'},
  {screen: 'Groups', icon: Layers, label: 'manage.groups'},
  {screen: 'ClinicMedicines', icon: Pill, label: 'manage.medicines'},
  {screen: 'Fees', icon: Wallet, label: 'bills:fees.title'},
  {screen: 'DisplayLinks', icon: Tv, label: 'manage.displays'},
] as const;

/** Links to every screen that needs the admin flag. */
export const ManageCard = () => {
  const {t} = useTranslation(['admin', 'bills', 'common']);
  const {navigate} = useAppNavigation();
  const lacksDeskTabs = useMember()?.role === 'doctor';
  return (
    <Card variant="rows">
      {[...(lacksDeskTabs ? DESK_LINKS : []), ...ADMIN_LINKS].map(({screen, icon, label}) => (
        <SettingsRow key={screen} icon={icon} label={t(label)} onPress={() => navigate(screen)} />
      ))}
      <RequireTwoStepRow />
    </Card>
  );
};

import {StyleSheet, View} from 'react-native';
import Check from 'lucide-react-native/icons/check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import X from 'lucide-react-native/icons/x';

import type {Clinic} from '../../../contract/schemas/clinics';
import {CHECKLIST_STEPS, type ClinicProgress} from '../../../contract/schemas/clinicSettings';
import {useProfile} from '../../features/api/accounts/useProfile';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {IconButton} from '../../shared/ui/IconButton';
import {IconDisc} from '../../shared/ui/IconDisc';
import {ProgressBar} from '../../shared/ui/ProgressBar';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useKeptSheet} from '../forms/useReopen';
import {CredentialsSheet} from '../paper/CredentialsSheet';
import {AddressSheet} from './AddressSheet';
import {useChangeClinic} from './useChangeClinic';

const DOCTORS_STEPS = ['credentials', ...CHECKLIST_STEPS] as const;

const ICONS = {
  credentials: IdCard,
  profile: MapPin,
  team: UsersRound,
  patient: UserRoundPlus,
  centre: FlaskConical,
  visit: Stethoscope,
};
const SCREENS = {
  team: 'Members',
  patient: 'Patients',
  centre: 'Centres',
  visit: 'Waitlist',
} as const;

type ChecklistCardProps = {clinic: Clinic; progress: ClinicProgress};

/** A new clinic's first steps. Hidden once they are done, or by an admin. */
export const ChecklistCard = ({clinic, progress}: ChecklistCardProps) => {
  const {t} = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const {apply} = useChangeClinic();
  const [isEditingProfile, setIsEditingProfile] = useKeptSheet(['letterhead']);
  const [isEditingCredentials, setIsEditingCredentials] = useKeptSheet(['credentials']);
  const {role, qualification, registrationNumber} = useProfile() ?? {};
  const steps = role === 'doctor' ? DOCTORS_STEPS : CHECKLIST_STEPS;
  const checklist = {...progress.checklist, credentials: qualification && registrationNumber};
  const total = steps.length;
  const done = steps.filter(step => checklist[step]).length;
  if (progress.isChecklistHidden || done === total) {
    return null;
  }

  const handleStep = (step: (typeof steps)[number]) => {
    if (step === 'profile') {
      setIsEditingProfile(true);
    } else if (step === 'credentials') {
      setIsEditingCredentials(true);
    } else {
      navigation.navigate(SCREENS[step]);
    }
  };

  return (
    <>
      <Card variant="rows">
        <View>
          <SettingsRow
            label={t('checklist.title')}
            value={t('checklist.progress', {done, total})}
            actions={
              <IconButton
                icon={X}
                label={t('checklist.hide')}
                onPress={() => apply({isChecklistHidden: true})}
              />
            }
          />
          <ProgressBar
            label={t('checklist.title')}
            fraction={done / total}
            style={styles.progress}
          />
        </View>
        {steps.map(step =>
          checklist[step] ? (
            <ListRow
              key={step}
              leading={<IconDisc icon={Check} tone="success" size={36} />}
              title={t(`checklist.${step}`)}
              note={t('common:actions.done')}
            />
          ) : (
            <ListRow
              key={step}
              hasChevron
              leading={<IconDisc icon={ICONS[step]} size={36} />}
              title={t(`checklist.${step}`)}
              onPress={() => handleStep(step)}
            />
          ),
        )}
      </Card>
      {isEditingProfile && (
        <AddressSheet clinic={clinic} onClose={() => setIsEditingProfile(false)} />
      )}
      {isEditingCredentials && <CredentialsSheet onClose={() => setIsEditingCredentials(false)} />}
    </>
  );
};

const styles = StyleSheet.create({progress: {marginHorizontal: space.lg, marginBottom: space.md}});

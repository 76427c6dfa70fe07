import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import Pill from 'lucide-react-native/icons/pill';
import Signature from 'lucide-react-native/icons/signature';
import {useState} from 'react';

import {profileFields} from '../../../contract/schemas/members';
import {useChangeProfile, useProfile} from '../../features/api/accounts/useProfile';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSession} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {Card} from '../../shared/ui/Card';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {SideBySide} from '../../shared/ui/screen/SideBySide';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AccountRow} from '../../widgets/accounts/AccountRow';
import {SignOutRow} from '../../widgets/accounts/SignOutRow';
import {SwitchMemberRow} from '../../widgets/accounts/SwitchMemberRow';
import {CENTRE_ICONS} from '../../widgets/centres/centreIcons';
import {PharmacySheet} from '../../widgets/centres/PharmacySheet';
import {EditableRow} from '../../widgets/forms/EditableRow';
import {NoticeBell} from '../../widgets/notices/NoticeBell';
import {AlwaysPrintRow} from '../../widgets/prescribing/AlwaysPrintRow';
import {usePharmacy} from '../../widgets/prescribing/usePharmacy';
import {SavedAdviceRow} from '../../widgets/visits/SavedAdviceRow';

const PRINTED_FIELDS = ['qualification', 'registrationNumber'] as const;

export const SettingsScreen = () => {
  const {t} = useTranslation(['prescribing', 'common', 'paper', 'appointments']);
  const navigation = useAppNavigation();
  const profile = useProfile();
  const changeProfile = useChangeProfile();
  const {memberships, clinic} = useSession();
  const toaster = useToaster();
  const pharmacy = usePharmacy();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <ScrollScreen
      title={t('common:tabs.settings')}
      subtitle={profile?.displayName}
      actions={<NoticeBell />}
      width="full">
      <SideBySide
        first={
          <>
            <GroupedCard variant="rows" caption={t('settings.prescribing')}>
              <SettingsRow
                icon={Layers}
                label={t('groups.title')}
                onPress={() => navigation.navigate('Groups')}
              />
              <SavedAdviceRow />
              <SettingsRow
                icon={Pill}
                label={t('medicine.title')}
                onPress={() => navigation.navigate('ClinicMedicines')}
              />
              <SettingsRow
                icon={CENTRE_ICONS.pharmacy}
                label={t('settings.defaultPharmacy')}
                value={pharmacy.name}
                onPress={() => setIsChoosing(true)}
              />
              <AlwaysPrintRow />
            </GroupedCard>
            <GroupedCard variant="rows" caption={t('settings.printed')}>
              {PRINTED_FIELDS.map(field => (
                <EditableRow
                  key={field}
                  formId={['profile', field]}
                  label={t(`settings.${field}`)}
                  value={profile?.[field] ?? null}
                  schema={profileFields[field]}
                  onSave={text => changeProfile({[field]: text})}
                />
              ))}
              <SettingsRow
                icon={Signature}
                label={t('paper:title')}
                onPress={() => navigation.navigate('Paper')}
              />
            </GroupedCard>
          </>
        }
        second={
          <Card variant="rows">
            <SettingsRow
              icon={Clock}
              label={t('appointments:hours.title')}
              onPress={() => navigation.navigate('Hours')}
            />
            {clinic?.hasHours && (
              <SettingsRow
                icon={CalendarDays}
                label={t('appointments:diary')}
                onPress={() => navigation.navigate('FollowUps')}
              />
            )}
            <AccountRow />
            {memberships.length > 1 && <SwitchMemberRow />}
            <SignOutRow />
          </Card>
        }
      />
      {isChoosing && (
        <PharmacySheet
          value={pharmacy.id}
          onSelect={defaultPharmacyId => changeProfile({defaultPharmacyId}).catch(toaster.problem)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </ScrollScreen>
  );
};

import {useMember} from '../../features/session/useSession';
import {Card} from '../../shared/ui/Card';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AccountRow} from '../../widgets/accounts/AccountRow';
import {SignOutRow} from '../../widgets/accounts/SignOutRow';
import {SwitchMemberRow} from '../../widgets/accounts/SwitchMemberRow';
import {LanguageRow} from '../../widgets/language/LanguageRow';
import {EnableBannersNotice} from '../../widgets/notices/EnableBannersNotice';
import {NoticeBell} from '../../widgets/notices/NoticeBell';
import {OwnRecordCards} from '../../widgets/patients/OwnRecordCards';

export const OwnProfileScreen = () => {
  const {t} = useTranslation();
  const member = useMember();

  return (
    <ScrollScreen title={t('tabs.profile')} actions={<NoticeBell />}>
      <EnableBannersNotice />
      {member?.patientId && (
        <OwnRecordCards patientId={member.patientId} clinicName={member.placeName} />
      )}
      <Card variant="rows">
        <SwitchMemberRow />
        <LanguageRow />
        <AccountRow />
        <SignOutRow />
      </Card>
    </ScrollScreen>
  );
};

import {useEffect} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {useSessionQuery} from '../../features/api/accounts/accountApi';
import {useClinicProgressQuery} from '../../features/api/clinic/clinicApi';
import {useClinic} from '../../features/api/clinic/useClinic';
import {useRecordSource} from '../../features/cache/useSource';
import type {RouteProps} from '../../features/navigation/routes';
import {useMember} from '../../features/session/useSession';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Card} from '../../shared/ui/Card';
import {StaleBanner} from '../../shared/ui/lists/StaleBanner';
import {useRefreshControl} from '../../shared/ui/lists/useRefreshControl';
import {Screen} from '../../shared/ui/screen/Screen';
import {SideBySide} from '../../shared/ui/screen/SideBySide';
import {SectionHeading} from '../../shared/ui/SectionHeading';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AccountRow} from '../../widgets/accounts/AccountRow';
import {SignOutRow} from '../../widgets/accounts/SignOutRow';
import {ChecklistCard} from '../../widgets/admin/ChecklistCard';
import {ClinicProfileCard} from '../../widgets/admin/ClinicProfileCard';
import {ManageCard} from '../../widgets/admin/ManageCard';
import {QueueSettingsCard} from '../../widgets/admin/QueueSettingsCard';
import {RecordsSection} from '../../widgets/admin/RecordsSection';
import {NoticeBell} from '../../widgets/notices/NoticeBell';

export const AdminScreen = ({navigation}: RouteProps<'Admin'>) => {
  const {t} = useTranslation(['admin', 'common']);
  const {hasTwoPanes} = useLayout();
  const member = useMember();
  const clinic = useClinic();
  const session = useRecordSource(useSessionQuery());
  const progress = useRecordSource(
    useClinicProgressQuery(undefined, {refetchOnMountOrArgChange: true}),
  );
  const refreshControl = useRefreshControl(() =>
    Promise.all([session.refresh(), progress.refresh()]),
  );

  // The checklist's steps are done on other screens, while this tab stays mounted.
  useEffect(
    () => navigation.addListener('focus', progress.refresh),
    [navigation, progress.refresh],
  );

  if (!member || !clinic) {
    return null;
  }
  return (
    <Screen
      title={t('common:tabs.admin')}
      subtitle={clinic.name}
      actions={<NoticeBell />}
      width={hasTwoPanes ? 'full' : 'reading'}>
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <StaleBanner source={progress} />
        <SideBySide
          first={
            <>
              {member.isAdmin && progress.data && (
                <ChecklistCard clinic={clinic} progress={progress.data} />
              )}
              <SectionHeading title={t('queue.title')} />
              <QueueSettingsCard clinic={clinic} progress={progress.data} />
              <SectionHeading title={t('profile.title')} />
              <ClinicProfileCard clinic={clinic} isEditable={member.isAdmin} />
            </>
          }
          second={
            <>
              {member.isAdmin && (
                <>
                  <SectionHeading title={t('manage.title')} />
                  <ManageCard />
                  <RecordsSection />
                </>
              )}
              <SectionHeading title={member.displayName} />
              <Card variant="rows">
                <AccountRow />
                <SignOutRow />
              </Card>
            </>
          }
        />
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: space.md, paddingBottom: space.xl},
});

import {useState} from 'react';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';

import {
  useWaitingRoomQuery,
  useOwnEntriesQuery,
} from '../../features/api/waitingRoom/waitingRoomApi';
import {useListSource, useRecordSource} from '../../features/cache/useSource';
import {useMember} from '../../features/session/useSession';
import {GlassCard} from '../../shared/ui/GlassCard';
import {IconButton} from '../../shared/ui/IconButton';
import {DataList} from '../../shared/ui/lists/DataList';
import {HomeHeader} from '../../shared/ui/screen/HomeHeader';
import {Screen} from '../../shared/ui/screen/Screen';
import {SectionHeading} from '../../shared/ui/SectionHeading';
import {Text} from '../../shared/ui/Text';
import {MemberSwitcherSheet} from '../../widgets/accounts/MemberSwitcherSheet';
import {OwnFollowUps} from '../../widgets/followUps/OwnFollowUps';
import {NoticeBell} from '../../widgets/notices/NoticeBell';
import {DoctorQueueRow} from '../../widgets/waitingRoom/DoctorQueueRow';
import {OwnPositionCard} from '../../widgets/waitingRoom/OwnPositionCard';
import {TokenCard} from '../../widgets/waitingRoom/TokenCard';

export const WaitScreen = () => {
  const {t} = useTranslation('wait');
  const member = useMember();
  const [isSwitching, setIsSwitching] = useState(false);
  const entries = useListSource(useOwnEntriesQuery());
  const roomSource = useRecordSource(useWaitingRoomQuery());
  const room = roomSource.data;
  const patientId = member?.patientId ?? '';

  const pages = (entries.items ?? []).flatMap(entry => {
    const doctor = room?.doctors.find(({id}) => id === entry.doctorId);
    return room && doctor ? {...room, ...entry, doctor} : [];
  });

  const source = {
    ...roomSource,
    items: entries.items && room?.doctors,
    problem: entries.problem ?? roomSource.problem,
    refresh: () => Promise.all([entries.refresh(), roomSource.refresh()]),
  };

  const header = (
    <>
      <HomeHeader
        title={member?.displayName ?? ''}
        subtitle={member?.placeName}
        actions={
          <>
            <IconButton
              variant="glass"
              icon={UsersRound}
              label={t('switch')}
              onPress={() => setIsSwitching(true)}
            />
            <NoticeBell variant="glass" />
          </>
        }>
        {pages.map(page => (
          <TokenCard key={page.id} page={page} />
        ))}
        {entries.items?.length === 0 && (
          <GlassCard>
            <Text variant="header" tone="inverse">
              {t('notInQueue')}
            </Text>
            {room && <Text tone="inverse">{t(room.remoteJoin ? 'joinHelp' : 'deskHelp')}</Text>}
          </GlassCard>
        )}
      </HomeHeader>
      {pages
        .filter(page => page.status === 'waiting')
        .flatMap(page => [
          pages.length > 1 && (
            <SectionHeading key={page.doctorId} title={page.doctor.displayName} />
          ),
          <OwnPositionCard key={page.id} page={page} />,
        ])}
      <OwnFollowUps patientId={patientId} />
    </>
  );

  return (
    <Screen isUnderStatusBar>
      <DataList
        source={source}
        header={header}
        keyOf={doctor => doctor.id}
        captionOf={() => t('doctorsToday')}
        renderRow={doctor =>
          room && (
            <DoctorQueueRow
              room={room}
              doctor={doctor}
              patientId={patientId}
              ownToken={pages.find(page => page.doctorId === doctor.id)?.token}
            />
          )
        }
        empty={{icon: UsersRound, text: t('noDoctors')}}
      />
      {isSwitching && <MemberSwitcherSheet onClose={() => setIsSwitching(false)} />}
    </Screen>
  );
};

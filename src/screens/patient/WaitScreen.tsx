import {useState} from 'react';
import UsersRound from 'lucide-react-native/icons/users-round';

import {isActive} from '../../../contract/rules/queue/moves';
import type {FamilyToken} from '../../../contract/schemas/waitingRoom';
import {useFreshWindow} from '../../features/api/waitingRoom/useFreshWindow';
import {useWaitingRoomQuery} from '../../features/api/waitingRoom/waitingRoomApi';
import {useRecordSource} from '../../features/cache/useSource';
import {useSession} from '../../features/session/useSession';
import {GlassCard} from '../../shared/ui/GlassCard';
import {IconButton} from '../../shared/ui/IconButton';
import {DataList} from '../../shared/ui/lists/DataList';
import {HomeHeader} from '../../shared/ui/screen/HomeHeader';
import {Screen} from '../../shared/ui/screen/Screen';
import {SectionHeading} from '../../shared/ui/SectionHeading';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {MemberSwitcherSheet} from '../../widgets/accounts/MemberSwitcherSheet';
import {OwnAppointments} from '../../widgets/appointments/OwnAppointments';
import {OwnFollowUps} from '../../widgets/followUps/OwnFollowUps';
import {NoticeBell} from '../../widgets/notices/NoticeBell';
import {DoctorQueueRow} from '../../widgets/waitingRoom/DoctorQueueRow';
import {OwnPositionCard} from '../../widgets/waitingRoom/OwnPositionCard';
import {TokenCard} from '../../widgets/waitingRoom/TokenCard';

export const WaitScreen = () => {
  const {t} = useTranslation('wait');
  const {member, memberships, clinic} = useSession();
  const [isSwitching, setIsSwitching] = useState(false);
  const roomSource = useRecordSource(useWaitingRoomQuery());
  const room = roomSource.data;
  const patientId = member?.patientId ?? '';

  const source = {...roomSource, items: room?.doctors};

  const own = room?.tokens.filter(entry => entry.memberId === member?.id) ?? [];
  const tokens = [...new Set([...own, ...(room?.tokens ?? [])])];
  const waiting = tokens.filter(entry => entry.position > 0);
  useFreshWindow(roomSource, waiting.length > 0);

  const nameOn = ({memberId}: FamilyToken) =>
    tokens.length > own.length
      ? memberships.find(({id}) => id === memberId)?.displayName
      : undefined;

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
        {tokens.map(entry => (
          <TokenCard key={entry.id} entry={entry} name={nameOn(entry)} />
        ))}
        {room && own.length === 0 && (
          <GlassCard>
            <Text variant="header" tone="inverse">
              {t('notInQueue')}
            </Text>
            <Text tone="inverse">{t(room.remoteJoin ? 'joinHelp' : 'deskHelp')}</Text>
          </GlassCard>
        )}
      </HomeHeader>
      {room &&
        waiting.flatMap(entry => [
          tokens.length > 1 && (
            <SectionHeading
              key={`${entry.id} heading`}
              title={[nameOn(entry), entry.doctor.displayName].filter(Boolean).join(' · ')}
            />
          ),
          <OwnPositionCard
            key={entry.id}
            room={room}
            entry={entry}
            mayLeave={own.includes(entry)}
          />,
        ])}
      {clinic?.hasHours && <OwnAppointments patientId={patientId} />}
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
              ownToken={own.find(entry => entry.doctor.id === doctor.id && isActive(entry))?.token}
            />
          )
        }
        empty={{icon: UsersRound, text: t('noDoctors')}}
      />
      {isSwitching && <MemberSwitcherSheet onClose={() => setIsSwitching(false)} />}
    </Screen>
  );
};

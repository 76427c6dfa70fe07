import {memo, useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Coffee from 'lucide-react-native/icons/coffee';
import UserPlus from 'lucide-react-native/icons/user-plus';

import {type Line, selectOwnLine} from '../../features/api/queue/selectQueue';
import {useQueueSource} from '../../features/api/queue/useQueue';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useAppSelector} from '../../features/redux/hooks';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {AfterPaint} from '../../shared/ui/AfterPaint';
import {IconButton} from '../../shared/ui/IconButton';
import {lazyPart} from '../../shared/ui/lazyPart';
import {DataList} from '../../shared/ui/lists/DataList';
import {HomeHeader} from '../../shared/ui/screen/HomeHeader';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useGetStartedAction} from '../../widgets/admin/useGetStartedAction';
import {QueueMoneyLinks} from '../../widgets/bills/QueueMoneyLinks';
import {ShortcutsButton} from '../../widgets/consultation/ShortcutsButton';
import {NoticeBell} from '../../widgets/notices/NoticeBell';
import {CredentialsPrompt} from '../../widgets/paper/CredentialsPrompt';
import {AwayNotice} from '../../widgets/queue/AwayNotice';
import {ClosedEntries} from '../../widgets/queue/ClosedEntries';
import {CurrentPatientCard} from '../../widgets/queue/CurrentPatientCard';
import {EntryRow} from '../../widgets/queue/EntryRow';
import {ExpectedReads} from '../../widgets/queue/ExpectedReads';
import {ExpectedToday} from '../../widgets/queue/ExpectedToday';
import {QueueAnnouncer} from '../../widgets/queue/QueueAnnouncer';
import {useEntryMenu} from '../../widgets/queue/useEntryMenu';
import {useOpenEntry} from '../../widgets/queue/useOpenEntry';
import {useRowLayout} from '../../widgets/queue/useRowLayout';
import {UnfinishedVisits} from '../../widgets/visits/UnfinishedVisits';

const AwaySheet = lazyPart(() => import('../../widgets/queue/AwaySheet').then(m => m.AwaySheet));

type OwnQueueProps = {source: ReturnType<typeof useQueueSource>; line?: Line};

const OwnQueue = memo(({source, line}: OwnQueueProps) => {
  const {t} = useTranslation(['queue', 'common']);
  const navigation = useAppNavigation();
  const {isWide, hasTwoPanes} = useLayout();
  const layout = useRowLayout();
  const openEntry = useOpenEntry();
  const getStarted = useGetStartedAction();
  const {menu, openMenu} = useEntryMenu(line?.doctorId);
  const [isSettingAway, setIsSettingAway] = useState(false);
  const hasHours = useAppSelector(state => state.session.clinic?.hasHours);
  const {doctor, current, waiting = []} = line ?? {};
  const isKnown = source.data !== undefined || waiting.length > 0;

  const header = (
    <View style={styles.header}>
      <HomeHeader
        isOneRow={hasTwoPanes}
        title={t('common:tabs.queue')}
        subtitle={isKnown ? t('waitingCount', {count: waiting.length}) : undefined}
        actions={
          <>
            <IconButton
              variant="glass"
              icon={UserPlus}
              label={t('checkIn.title')}
              onPress={() => navigation.navigate('CheckIn', {doctorId: doctor?.id})}
            />
            <IconButton
              variant="glass"
              icon={Coffee}
              label={t('away.set')}
              onPress={() => setIsSettingAway(true)}
            />
            <ShortcutsButton variant="glass" />
            <NoticeBell variant="glass" />
          </>
        }>
        {(isKnown || current) && <CurrentPatientCard current={current} />}
      </HomeHeader>
      {doctor && <AwayNotice doctorId={doctor.id} style={!isWide && styles.gutter} />}
      <UnfinishedVisits />
    </View>
  );

  return (
    <Screen isUnderStatusBar width="full">
      <DataList
        source={{...source, items: isKnown ? waiting : undefined}}
        keyOf={entry => entry.id}
        renderRow={(entry, index) => (
          <EntryRow
            entry={entry}
            layout={layout}
            peopleAhead={index}
            calledAt={current?.calledAt}
            onPress={openEntry}
            onMore={openMenu}
          />
        )}
        empty={{icon: Armchair, title: t('empty'), text: t('emptyForDoctor'), action: getStarted}}
        header={header}
        footer={
          <AfterPaint>
            <View style={styles.footer}>
              {doctor && hasHours && (
                <>
                  <ExpectedReads />
                  <ExpectedToday doctorId={doctor.id} />
                </>
              )}
              {line && <ClosedEntries line={line} />}
              <QueueMoneyLinks />
              <CredentialsPrompt />
            </View>
          </AfterPaint>
        }
      />
      {line && <QueueAnnouncer line={line} />}
      {menu}
      {isSettingAway && doctor && (
        <AwaySheet doctor={doctor} onClose={() => setIsSettingAway(false)} />
      )}
    </Screen>
  );
});

// Calling a patient moves every row. That is deferred, so that it gives way to the consultation.
export const QueueScreen = () => {
  const source = useQueueSource();
  const line = useAppSelector(selectOwnLine);
  const latest = useMemo(() => ({source, line}), [source, line]);
  const deferred = useDeferredValue(latest);
  // The first rows are not deferred, or the large lists that load at start would delay them.
  return <OwnQueue {...(deferred.source.data ? deferred : latest)} />;
};

const styles = StyleSheet.create({
  header: {gap: space.md},
  footer: {gap: space.sm},
  gutter: {marginHorizontal: space.gutter},
});

import {memo, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';

import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import type {Line} from '../../features/api/queue/selectQueue';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {colors} from '../../shared/theme/colors';
import {radii, space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {DetailText} from '../../shared/ui/DetailText';
import {Divider} from '../../shared/ui/Divider';
import {IconButton} from '../../shared/ui/IconButton';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AbsenceTag} from '../appointments/AbsenceTag';
import {AwayNotice} from './AwayNotice';
import {AwaySheet} from './AwaySheet';
import {ClosedEntries} from './ClosedEntries';
import {EntryRow} from './EntryRow';
import {ExpectedToday} from './ExpectedToday';
import {QueueAnnouncer} from './QueueAnnouncer';
import {SortableEntries} from './SortableEntries';
import type {Dragging} from './SortableEntries';
import {useEntryMenu} from './useEntryMenu';
import type {RowLayout} from './useRowLayout';

type DoctorColumnProps = Dragging & {line: Line; layout: RowLayout; style?: StyleProp<ViewStyle>};

export const DoctorColumn = memo(({line, layout, style, ...dragging}: DoctorColumnProps) => {
  const {t} = useTranslation('queue');
  const navigation = useAppNavigation();
  const {menu, openMenu} = useEntryMenu(line.doctorId);
  const [isSettingAway, setIsSettingAway] = useState(false);
  const {doctor, current, waiting} = line;
  const name = doctor?.displayName ?? t('formerDoctor');

  const handleOpen = useCallback(
    ({patientId}: ShownEntry) => navigation.navigate('PatientDetail', {patientId}),
    [navigation],
  );

  return (
    <View role="region" aria-label={name} style={[styles.column, style]}>
      <View style={styles.head}>
        <View style={styles.textBlock}>
          <Text role="heading" aria-level={2} variant="rowTitle">
            {name}
          </Text>
          <View style={styles.status}>
            <DetailText>{t('waitingCount', {count: waiting.length})}</DetailText>
            {!current && <AbsenceTag doctorId={line.doctorId} />}
          </View>
        </View>
        {doctor && (
          <>
            <IconButton
              icon={Coffee}
              label={t('away.set')}
              onPress={() => setIsSettingAway(true)}
            />
            <Button
              isCompact
              icon={Plus}
              label={t('checkIn.title')}
              onPress={() => navigation.navigate('CheckIn', {doctorId: doctor.id})}
            />
          </>
        )}
      </View>
      <AwayNotice doctorId={line.doctorId} style={styles.away} />
      <Card>
        {current && (
          <EntryRow
            entry={current}
            layout={layout}
            keepsHandleSpace={waiting.length > 1}
            onPress={handleOpen}
            onMore={openMenu}
          />
        )}
        {current && <Divider />}
        {waiting.length > 0 ? (
          <SortableEntries
            {...dragging}
            line={line}
            layout={layout}
            onPress={handleOpen}
            onMore={openMenu}
          />
        ) : (
          <Text tone="secondary" isCentred style={styles.empty}>
            {t('emptyHelp')}
          </Text>
        )}
      </Card>
      {doctor && <ExpectedToday doctorId={doctor.id} />}
      <ClosedEntries line={line} />
      <QueueAnnouncer line={line} />
      {menu}
      {isSettingAway && doctor && (
        <AwaySheet doctor={doctor} onClose={() => setIsSettingAway(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  column: {borderRadius: radii.card, backgroundColor: colors.field},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingRight: space.gutter,
    paddingLeft: space.lg,
  },
  textBlock: {flexGrow: 1, flexBasis: 120},
  status: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm},
  away: {
    marginHorizontal: space.gutter,
    marginBottom: space.gutter,
    backgroundColor: colors.surface,
  },
  empty: {padding: space.xxl},
});

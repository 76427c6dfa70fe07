import {type ComponentType, memo, type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';

import {ageOn} from '../../../contract/rules/patients/age';
import {isActive} from '../../../contract/rules/queue/moves';
import {useEarlierDue, useHasFees} from '../../features/api/bills/useBills';
import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import {useIsOffline} from '../../features/redux/hooks';
import {colors} from '../../shared/theme/colors';
import {radii, sizes, space} from '../../shared/theme/metrics';
import {IconButton} from '../../shared/ui/IconButton';
import {RowFrame} from '../../shared/ui/rows/RowFrame';
import {StatusTag} from '../../shared/ui/StatusTag';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {EarlierDueTag} from '../bills/EarlierDueTag';
import {useOpenBill} from '../bills/openBill';
import {PayButton} from '../bills/PayButton';
import {WillSendTag} from '../outbox/WillSendTag';
import {BookedTag} from './BookedTag';
import {EntryReadings, useReadings} from './EntryReadings';
import {EntryStatus} from './EntryStatus';
import {type Standing, StandingContext} from './EntryTimes';
import type {RowLayout} from './useRowLayout';

export const entryRowHeight = (layout: RowLayout) =>
  layout === 'stacked' ? sizes.listRow : sizes.deskRow;

// Online, a change is sent at once, and the tag would only flicker.
const UnsentTag = () => useIsOffline() && <WillSendTag />;

type Parts = Record<'name' | 'age' | 'complaint' | 'marks' | 'status', ReactNode>;

const arrange = (layout: RowLayout, {name, age, complaint, marks, status}: Parts) =>
  layout === 'table' ? (
    <View style={[styles.body, styles.cells]}>
      {name}
      {age}
      {complaint}
      <View style={[styles.marks, cells.marks]}>{marks}</View>
      {status}
    </View>
  ) : (
    <View style={styles.body}>
      <View style={[styles.line, layout === 'stacked' && styles.wrapping]}>
        {name}
        {age}
        {layout !== 'stacked' && status}
      </View>
      {(complaint || marks) && (
        <View style={styles.marks}>
          {complaint}
          {marks}
        </View>
      )}
      {layout === 'stacked' && status}
    </View>
  );

type EntryRowProps = {
  entry: ShownEntry;
  layout?: RowLayout;
  /** Handed in, so that a queue with no dragging loads no gesture code. */
  Handle?: ComponentType<{rowId: string}>;
  /** In a table, so that its columns line up with rows that have a handle. */
  keepsHandleSpace?: boolean;
  onPress: (entry: ShownEntry) => void;
  onMore: (entryId: string) => void;
};

const Row = memo(
  ({entry, layout = 'stacked', Handle, keepsHandleSpace, onPress, onMore}: EntryRowProps) => {
    const {t} = useTranslation('queue');
    const readings = useReadings(entry);
    const hasFees = useHasFees();
    const takesPayment = !!useOpenBill() && hasFees;
    const earlierDue = useEarlierDue(entry.patientId);
    const {patient, complaint} = entry;
    const isWaiting = entry.status === 'waiting';
    const {unit, count} = ageOn(patient.dob, entry.date);
    const lines = layout === 'stacked' ? undefined : 1;
    const sized = PART_STYLES[layout];

    const marks = [
      isWaiting && !entry.arrivedAt && (
        <StatusTag key="notArrived" label={t('notArrived')} tone="warning" />
      ),
      isWaiting && !!entry.visitId && <StatusTag key="visitOpen" label={t('visitOpen')} />,
      isWaiting && !!entry.bookedFor && <BookedTag key="booked" bookedFor={entry.bookedFor} />,
      takesPayment && !!earlierDue && <EarlierDueTag key="due" patientId={entry.patientId} />,
      entry.isUnsent && <UnsentTag key="unsent" />,
      readings && isActive(entry) && (
        <EntryReadings
          key="readings"
          {...readings}
          entry={entry}
          numberOfLines={layout === 'table' ? 2 : lines}
          style={sized.vitals}
        />
      ),
    ].filter(Boolean);

    return (
      <RowFrame
        contentStyle={layout === 'stacked' ? styles.stacked : styles.dense}
        onPress={() => onPress(entry)}
        actions={
          <>
            {takesPayment && <PayButton entry={entry} />}
            {Handle && <Handle rowId={entry.id} />}
            {keepsHandleSpace && layout === 'table' && <View style={styles.noHandle} />}
            <IconButton
              icon={EllipsisVertical}
              label={t('actionsFor', {name: patient.name})}
              onPress={() => onMore(entry.id)}
            />
          </>
        }>
        <Text variant="token" isCentred style={styles.token}>
          {entry.joiningKey ? '–' : entry.token}
        </Text>
        {arrange(layout, {
          name: (
            <Text variant="name" numberOfLines={layout === 'table' ? 2 : lines} style={sized.name}>
              {patient.name}
            </Text>
          ),
          age: (
            <Text variant="small" tone="secondary" style={sized.age}>
              {`${patient.dobIsEstimate ? '~' : ''}${t(`age.${unit}`, {count})} · ${t(`sex.${patient.sex}`)}`}
            </Text>
          ),
          complaint: (!!complaint || layout === 'table') && (
            <Text
              variant={layout === 'table' || layout === 'stacked' ? 'body' : 'small'}
              numberOfLines={layout === 'table' ? 2 : lines}
              style={(marks.length > 0 || layout === 'table') && sized.complaint}>
              {complaint}
            </Text>
          ),
          marks: marks.length > 0 && marks,
          status: (
            <EntryStatus
              entry={entry}
              layout={layout}
              isTight={takesPayment}
              style={sized.status}
            />
          ),
        })}
      </RowFrame>
    );
  },
);

/** When the queue moves, only the text of each row's position renders again. */
export const EntryRow = memo(({peopleAhead, calledAt, ...row}: EntryRowProps & Standing) => (
  <StandingContext value={useMemo(() => ({peopleAhead, calledAt}), [peopleAhead, calledAt])}>
    <Row {...row} />
  </StandingContext>
));

const styles = StyleSheet.create({
  stacked: {minHeight: sizes.listRow, paddingVertical: 10},
  dense: {minHeight: sizes.deskRow, paddingVertical: 3, borderRadius: radii.control},
  token: {minWidth: 52, paddingHorizontal: space.xs, fontVariant: ['tabular-nums']},
  body: {
    flex: 1,
    minHeight: 28,
    justifyContent: 'center',
    gap: 1,
    paddingLeft: space.gutter,
    borderLeftWidth: 1,
    borderLeftColor: colors.track,
  },
  cells: {flexDirection: 'row', alignItems: 'center', gap: space.gutter},
  line: {flexDirection: 'row', alignItems: 'baseline', columnGap: space.sm},
  noHandle: {width: sizes.target},
  wrapping: {flexWrap: 'wrap'},
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
});

const cells = StyleSheet.create({
  name: {flex: 5},
  age: {width: 72},
  complaint: {flex: 5},
  marks: {flex: 9},
  vitals: {flexGrow: 1, flexShrink: 1, flexBasis: 80},
  status: {width: 196, textAlign: 'right'},
});

const twoLines = StyleSheet.create({
  name: {flexShrink: 1},
  age: {flexGrow: 1, flexShrink: 0},
  complaint: {maxWidth: '45%'},
  vitals: {flexGrow: 1, flexShrink: 1, flexBasis: 0},
  // It gives way before the name does.
  status: {flexShrink: 10_000, minWidth: 56},
});

const stacked = StyleSheet.create({
  name: {flexShrink: 1},
  age: {},
  complaint: {width: '100%'},
  vitals: {width: '100%'},
  status: {marginTop: 2},
});

const PART_STYLES = {table: cells, twoLines, narrow: twoLines, stacked};

import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';

import {LATE_AFTER_MIN} from '../../../contract/rules/hours/placement';
import {clockTimeAt, toMinutes} from '../../../contract/rules/hours/sittings';
import {whyDisplaced} from '../../../contract/rules/hours/slots';
import {useReportViews} from '../../features/api/audit/useReportViews';
import {loadPatient} from '../../features/api/patients/loadPatient';
import {type Expected, selectExpected} from '../../features/api/queue/selectExpected';
import {useNow} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {sizes, space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Button} from '../../shared/ui/Button';
import {CaptionStrip} from '../../shared/ui/CaptionStrip';
import {Card} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useStableHandler} from '../../shared/ui/useStableHandler';
import {useTranslation} from '../../shared/ui/useTranslation';
import {TimeMarker} from '../appointments/TimeMarker';
import {EarlierDueTag} from '../bills/EarlierDueTag';
import {useQuickCheckIn} from './useQuickCheckIn';

/** On a phone the doctors are stacked, so a long list would bury the next queue. */
const SHOWN_ON_PHONE = 6;

type ExpectedRowProps = {
  row: Expected;
  isLate: boolean;
  isDisplaced: boolean;
  onCheckIn: (row: Expected) => unknown;
};

const ExpectedRow = memo(({row, isLate, isDisplaced, onCheckIn}: ExpectedRowProps) => {
  const {t} = useTranslation(['appointments', 'followUps']);
  const {timeOfDay} = useFormats();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={row.patientName}
      subtitle={row.note}
      leading={<TimeMarker text={row.time ? timeOfDay(row.time) : t('followUps:title')} />}
      onPress={() => navigation.navigate('PatientDetail', {patientId: row.patientId})}
      actions={
        <Button
          isCompact
          variant="tint"
          label={t('expected.checkIn')}
          accessibilityLabel={t('expected.checkInOf', {name: row.patientName})}
          onPress={() => onCheckIn(row)}
        />
      }>
      {isDisplaced && <StatusTag tone="danger" label={t('status.displaced')} />}
      {isLate && <StatusTag tone="warning" label={t('expected.late')} />}
      {row.isUnsent && <StatusTag tone="warning" label={t('status.unsent')} />}
      <EarlierDueTag isOnOwnLine patientId={row.patientId} />
    </ListRow>
  );
});

const ExpectedList = ({rows, doctorId}: {rows: Expected[]; doctorId: string}) => {
  const {t} = useTranslation('appointments');
  const dispatch = useAppDispatch();
  const toaster = useToaster();
  const checkIn = useQuickCheckIn();
  const {isWide} = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const utcOffsetMin = useAppSelector(state => state.session.clinic?.utcOffsetMin);
  const doctor = useAppSelector(state =>
    state.session.clinic?.doctors.find(({id}) => id === doctorId),
  );
  const now = clockTimeAt(useNow(), utcOffsetMin);
  const stored = useMemo(() => {
    const sent = rows.filter(({isUnsent}) => !isUnsent);
    return {booked: sent.filter(({time}) => time), due: sent.filter(({time}) => !time)};
  }, [rows]);
  useReportViews('appointment', now.date, stored.booked);
  useReportViews('followUp', 'upcoming', stored.due);

  const isLate = ({time}: Expected) =>
    !!time && toMinutes(now.time) - toMinutes(time) > LATE_AFTER_MIN;
  const lateLast = [...rows].sort((a, b) => Number(isLate(a)) - Number(isLate(b)));
  const shown = isWide || isExpanded ? lateLast : lateLast.slice(0, SHOWN_ON_PHONE);

  const handleCheckIn = useStableHandler((row: Expected) =>
    dispatch(loadPatient(row.patientId)).then(
      patient => checkIn(patient, row.doctorId, row),
      toaster.about(row.patientName).problem,
    ),
  );

  return (
    <View role="group" aria-label={t('expected.title')}>
      <CaptionStrip caption={t('expected.title')} />
      <Card variant="rows">
        {shown.map(row => (
          <ExpectedRow
            key={row.id}
            row={row}
            isLate={isLate(row)}
            isDisplaced={!!whyDisplaced(doctor, {...row, date: now.date})}
            onCheckIn={handleCheckIn}
          />
        ))}
        {shown.length < rows.length && (
          <Button
            variant="link"
            label={t('expected.showAll', {total: rows.length})}
            onPress={() => setIsExpanded(true)}
            style={styles.more}
          />
        )}
      </Card>
    </View>
  );
};

/** A doctor's appointments and due follow-ups that have yet to come. It needs `ExpectedReads` on its screen. */
export const ExpectedToday = ({doctorId}: {doctorId: string}) => {
  const rows = useAppSelector(
    state => selectExpected(state).filter(row => row.doctorId === doctorId),
    shallowEqual,
  );
  return rows.length > 0 && <ExpectedList rows={rows} doctorId={doctorId} />;
};

const styles = StyleSheet.create({more: {minHeight: sizes.option, marginHorizontal: space.gutter}});

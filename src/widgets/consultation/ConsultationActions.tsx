import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import {type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Visit} from '../../../contract/schemas/visits';
import type {DraftCheck} from '../../features/api/chart/useDraftCheck';
import type {PatientPast} from '../../features/api/chart/usePatientPast';
import {selectVisitOrders} from '../../features/api/orders/selectVisitOrders';
import {selectIsDrafting} from '../../features/api/prescriptions/selectDrafts';
import {selectVisitAsTyped} from '../../features/api/visits/typedText';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppSelector} from '../../features/redux/hooks';
import {colors} from '../../shared/theme/colors';
import {radii, space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Button} from '../../shared/ui/Button';
import {DetailText} from '../../shared/ui/DetailText';
import {IconButton} from '../../shared/ui/IconButton';
import {shortcutProps} from '../../shared/ui/shortcuts';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FollowUpChips} from '../followUps/FollowUpChips';
import {useKeptSheet} from '../forms/useReopen';
import {OrderTestSheet} from '../orders/OrderTestSheet';
import {hasFinalised} from './FinalisedInVisit';
import {FinishButtons} from './FinishButtons';
import {PlanSummary} from './PlanSummary';
import {SheetButtons} from './SheetButtons';

type ConsultationActionsProps = {
  subject: VisitSubject;
  check: DraftCheck;
  visit: Visit;
  past: PatientPast;
  onFinalised: () => void;
  /** Shown just above the buttons. */
  children?: ReactNode;
};

export const ConsultationActions = ({
  subject,
  check,
  visit,
  past,
  onFinalised,
  children,
}: ConsultationActionsProps) => {
  const {t} = useTranslation('prescribing');
  const {hasTwoPanes} = useLayout();
  const {doctorId} = visit;
  const hasSent = hasFinalised(past.history.known, visit.id);
  const hasTests = past.chart.orderedTests.length > 0;
  const hasStops = past.chart.medicineHistory.stops.some(stop => stop.visitId === visit.id);
  // While something is only drafted, a sheet would lack it.
  const hasSheet = useAppSelector(state => {
    const {diagnosis, advice} = selectVisitAsTyped(state, visit);
    const hasOrders = hasTests && selectVisitOrders(state, visit).length > 0;
    return (
      !selectIsDrafting(state, visit.id) &&
      Boolean(hasSent || hasStops || hasOrders || diagnosis || advice)
    );
  });
  const [isFollowUpShown, setIsFollowUpShown] = useKeptSheet([
    'followUp',
    subject.patientId,
    doctorId,
  ]);
  const [isOrdering, setIsOrdering] = useKeptSheet(['order', subject.visitId]);
  const extras = [
    {
      icon: FlaskConical,
      label: t('consultation.orderTest'),
      shortcut: 'orderTest' as const,
      onPress: () => setIsOrdering(true),
    },
    {
      icon: CalendarClock,
      label: t('consultation.followUp'),
      shortcut: 'followUp' as const,
      onPress: () => setIsFollowUpShown(!isFollowUpShown),
    },
  ];

  return (
    <View style={[styles.bar, !hasTwoPanes && styles.phoneBar]}>
      {isFollowUpShown && (
        <View {...shortcutProps('followUp')} style={styles.followUp}>
          <DetailText style={styles.caption}>{t('consultation.followUp')}</DetailText>
          <FollowUpChips {...subject} doctorId={doctorId} />
        </View>
      )}
      {children}
      {hasTwoPanes && <PlanSummary visitId={visit.id} />}
      {hasSheet && <SheetButtons {...subject} />}
      {hasTwoPanes && (
        <View style={styles.row}>
          {extras.map(extra => (
            <Button key={extra.label} variant="tint" isCompact style={styles.extra} {...extra} />
          ))}
        </View>
      )}
      <View style={styles.row}>
        {!hasTwoPanes &&
          extras.map(extra => <IconButton key={extra.label} variant="tint" {...extra} />)}
        <FinishButtons
          subject={subject}
          check={check}
          visit={visit}
          hasSent={hasSent}
          onFinalised={onFinalised}
        />
      </View>
      {isOrdering && <OrderTestSheet {...subject} onClose={() => setIsOrdering(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {gap: space.sm, paddingVertical: space.gutter},
  phoneBar: {paddingHorizontal: space.gutter},
  followUp: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  caption: {paddingHorizontal: space.gutter, paddingTop: space.xs},
  extra: {flex: 1, paddingHorizontal: space.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm},
});

import {StyleSheet, View} from 'react-native';

import type {ShownOrder} from '../../features/api/orders/useOrders';
import {useReports} from '../../features/api/reports/useReports';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {DetailText} from '../../shared/ui/DetailText';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {Notice} from '../../shared/ui/Notice';
import {TagRow} from '../../shared/ui/TagRow';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {ReferredPatientRow} from '../centres/ReferredPatientRow';
import {ReportRow} from '../reports/ReportRow';
import {OrderTags} from './OrderTags';

type OrderDetailsProps = {order: ShownOrder; otherParty: string; onOpenPatient?: () => void};

export const OrderDetails = ({order, otherParty, onOpenPatient}: OrderDetailsProps) => {
  const {t} = useTranslation('centres');
  const when = useTimeFormats();
  const reports = useReports({orderId: order.id});

  return (
    <>
      <Card variant="rows">
        <ReferredPatientRow patient={order.patient} onPress={onOpenPatient} />
        <View style={styles.test}>
          <Text role="heading" aria-level={2} variant="title">
            {order.testType}
          </Text>
          <DetailText>
            {[otherParty, order.doctorName, when.dayAndTime(order.createdAt)].join(' · ')}
          </DetailText>
          <TagRow>
            <OrderTags order={order} />
          </TagRow>
          {!!order.note && <Notice tone="neutral" title={t('order.note')} text={order.note} />}
        </View>
      </Card>
      {!!reports.items?.length && (
        <GroupedCard variant="rows" caption={t('order.reports')}>
          {reports.items.map(report => (
            <ReportRow key={report.id} report={report} />
          ))}
        </GroupedCard>
      )}
      {!reports.items && order.status === 'resulted' && <NotLoaded source={reports} />}
    </>
  );
};

const styles = StyleSheet.create({test: {padding: space.lg, gap: space.sm}});

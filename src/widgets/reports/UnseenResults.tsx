import {type ReactNode, useState} from 'react';

import {useDoctorInboxCount} from '../../features/api/orders/useInboxCount';
import {useUnseenReports} from '../../features/api/reports/useReports';
import {Button} from '../../shared/ui/Button';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {useTranslation} from '../../shared/ui/useTranslation';
import {ReportRow} from './ReportRow';

const SHOWN_AT_FIRST = 3;

/** The first page only: opening a result takes it off, and the next one moves up. */
export const UnseenResults = ({whenNone}: {whenNone?: ReactNode}) => {
  const {t} = useTranslation('centres');
  const source = useUnseenReports();
  const {items = []} = source;
  const count = useDoctorInboxCount() ?? items.length;
  const [isExpanded, setIsExpanded] = useState(false);
  const shown = items.filter(
    (report, index) => isExpanded || report.isUrgent || index < SHOWN_AT_FIRST,
  );

  if (items.length === 0) {
    return source.items && whenNone;
  }
  return (
    <GroupedCard variant="rows" caption={t('results.unseen', {count})}>
      {shown.map(report => (
        <ReportRow key={report.id} namesPatient report={report} />
      ))}
      {shown.length < items.length && (
        <Button variant="link" label={t('results.showMore')} onPress={() => setIsExpanded(true)} />
      )}
    </GroupedCard>
  );
};

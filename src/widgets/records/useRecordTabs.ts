import {useTranslation} from 'react-i18next';

import {useReportViews} from '../../features/api/audit/useReportViews';
import {useHistory} from '../../features/api/prescriptions/useHistory';
import {useUnseenReportCount} from '../../features/api/reports/useReports';

export type RecordTab = 'history' | 'results' | 'notes';

/** The tabs of an opened record. Opening it counts as a view of the patient's prescriptions. */
export const useRecordTabs = (
  patientId: string,
): {value: RecordTab; label: string; count?: number}[] => {
  const {t} = useTranslation('records');
  useReportViews('prescription', patientId, useHistory(patientId).items);
  const unseenCount = useUnseenReportCount(patientId);
  return [
    {value: 'history', label: t('tabs.history')},
    {value: 'results', label: t('tabs.results'), count: unseenCount},
    {value: 'notes', label: t('tabs.notes')},
  ];
};

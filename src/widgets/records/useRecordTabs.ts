import {useTranslation} from 'react-i18next';

import {useUnseenReportCount} from '../../features/api/reports/useReports';

export type RecordTab = 'history' | 'results' | 'notes';

export const useRecordTabs = (
  patientId: string,
): {value: RecordTab; label: string; count?: number}[] => {
  const {t} = useTranslation('records');
  const unseenCount = useUnseenReportCount(patientId);
  return [
    {value: 'history', label: t('tabs.history')},
    {value: 'results', label: t('tabs.results'), count: unseenCount},
    {value: 'notes', label: t('tabs.notes')},
  ];
};

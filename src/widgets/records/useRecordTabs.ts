import {useNewReports} from '../../features/api/reports/useReports';
import type {Shortcut} from '../../shared/ui/shortcuts';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useReopen} from '../forms/useReopen';

export type RecordTab = 'history' | 'results' | 'notes';

export const useRecordTabs = (
  patientId: string,
): {value: RecordTab; label: string; count?: number; shortcut?: Shortcut}[] => {
  const {t} = useTranslation('records');
  const unseenCount = useNewReports(patientId)?.length;
  return [
    {value: 'history', label: t('tabs.history')},
    {value: 'results', label: t('tabs.results'), count: unseenCount},
    {value: 'notes', label: t('tabs.notes'), shortcut: 'notes'},
  ];
};

/** Shows the tab that holds a wanted form's sheet. */
export const useReopenTab = (patientId: string, setTab: (tab: RecordTab) => void) => {
  useReopen(['outsideReport', patientId], () => setTab('results'));
  useReopen(['paperValues', patientId], () => setTab('results'));
  useReopen(['labValue', patientId], () => setTab('results'));
  useReopen(['vitals', patientId], () => setTab('notes'));
  useReopen(['amendment', patientId], () => setTab('notes'));
};

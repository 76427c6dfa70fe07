import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import FileUser from 'lucide-react-native/icons/file-user';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import {useHasFees} from '../../features/api/bills/useBills';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {Card} from '../../shared/ui/Card';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {SectionHeading} from '../../shared/ui/SectionHeading';
import {useTranslation} from '../../shared/ui/useTranslation';

export const RecordsSection = () => {
  const {t} = useTranslation(['admin', 'audit', 'bills', 'exports', 'summary']);
  const {navigate} = useAppNavigation();
  const hasFees = useHasFees();

  return (
    <>
      <SectionHeading title={t('records.title')} />
      <Card variant="rows">
        <SettingsRow
          icon={ChartColumn}
          label={t('summary:title')}
          onPress={() => navigate('Summary')}
        />
        {hasFees && (
          <SettingsRow
            icon={BookOpenText}
            label={t('bills:cashBook.title')}
            onPress={() => navigate('CashBook')}
          />
        )}
        <SettingsRow
          icon={ScrollText}
          label={t('audit:title')}
          onPress={() => navigate('AuditLog')}
        />
        <SettingsRow
          icon={FileUser}
          label={t('records.importPatients')}
          onPress={() => navigate('Import', {kind: 'patients'})}
        />
        <SettingsRow
          icon={FileUp}
          label={t('records.importMedicines')}
          onPress={() => navigate('Import', {kind: 'medicines'})}
        />
        <SettingsRow
          icon={Download}
          label={t('exports:title')}
          onPress={() => navigate('Export')}
        />
      </Card>
    </>
  );
};

import Printer from 'lucide-react-native/icons/printer';

import type {Routes} from '../../features/navigation/routes';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {IconButton} from '../../shared/ui/IconButton';
import {useTranslation} from '../../shared/ui/useTranslation';

export const VisitSheetButton = ({visitId, patientId}: Routes['VisitSheet']) => {
  const {t} = useTranslation('paper');
  const {navigate} = useAppNavigation();

  return (
    <IconButton
      icon={Printer}
      label={t('sheet.title')}
      onPress={() => navigate('VisitSheet', {visitId, patientId})}
    />
  );
};

import {useMemo} from 'react';

import {visitSheet} from '../../features/api/paper/visitSheet';
import {selectPatient} from '../../features/api/patients/selectPatients';
import {useHistory} from '../../features/api/prescriptions/useHistory';
import type {RouteProps} from '../../features/navigation/routes';
import {useAppSelector} from '../../features/redux/hooks';
import {useTranslation} from '../../shared/ui/useTranslation';
import {PaperViewer} from '../../widgets/documents/PaperViewer';

export const VisitSheetScreen = ({route}: RouteProps<'VisitSheet'>) => {
  const {t} = useTranslation('paper');
  const {visitId, patientId} = route.params;
  const patientName = useAppSelector(state => selectPatient(state, patientId)?.name ?? '');
  const {known, isLoading} = useHistory(patientId);
  const document = useMemo(
    () => (isLoading ? undefined : visitSheet({visitId, patientId, patientName})),
    [isLoading, visitId, patientId, patientName],
  );
  // An outdated page leaves at once, as when a prescription is cancelled.
  const version = known
    .filter(each => each.visitId === visitId)
    .map(({id, status, notSupplied, lateWarnings}) => [
      id,
      status,
      notSupplied,
      lateWarnings.length,
    ]);

  return <PaperViewer key={version.join()} document={document} title={t('sheet.title')} />;
};

import {useTranslation} from 'react-i18next';

import {usePrescription} from '../../features/api/prescriptions/useHistory';
import type {RouteProps} from '../../features/navigation/routes';
import {NotLoadedScreen} from '../../shared/ui/screen/NotLoadedScreen';
import {PrescriptionAtCounter} from '../../widgets/pharmacy/PrescriptionAtCounter';

export const DispenseScreen = ({route: {params}}: RouteProps<'Dispense'>) => {
  const {t} = useTranslation('centres');
  const source = usePrescription(params.prescriptionId, {refetchOnMountOrArgChange: true});
  const prescription = source.data;

  return prescription?.signed ? (
    <PrescriptionAtCounter
      key={prescription.id}
      prescription={prescription}
      signed={prescription.signed}
      source={source}
    />
  ) : (
    <NotLoadedScreen title={t('dispense.title')} source={source} />
  );
};

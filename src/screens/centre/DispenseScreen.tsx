import {useTranslation} from 'react-i18next';

import {useCounterPrescription} from '../../features/api/prescriptions/dispensing';
import type {RouteProps} from '../../features/navigation/routes';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {Screen} from '../../shared/ui/screen/Screen';
import {PrescriptionAtCounter} from '../../widgets/pharmacy/PrescriptionAtCounter';

export const DispenseScreen = ({route: {params}}: RouteProps<'Dispense'>) => {
  const {t} = useTranslation('centres');
  const source = useCounterPrescription(params.prescriptionId);
  const prescription = source.data;

  return prescription?.signed ? (
    <PrescriptionAtCounter
      key={prescription.id}
      prescription={prescription}
      signed={prescription.signed}
      source={source}
    />
  ) : (
    <Screen title={t('dispense.title')}>
      <NotLoaded source={source} />
    </Screen>
  );
};

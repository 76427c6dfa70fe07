import {useCounterPrescription} from '../../features/api/prescriptions/dispensing';
import type {RouteProps} from '../../features/navigation/routes';
import {NotLoadedScreen} from '../../shared/ui/screen/NotLoadedScreen';
import {useTranslation} from '../../shared/ui/useTranslation';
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
      isUnchecked={source.isUnchecked}
    />
  ) : (
    <NotLoadedScreen title={t('dispense.title')} source={source} />
  );
};

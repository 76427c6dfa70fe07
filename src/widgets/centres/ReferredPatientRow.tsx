import type {Order} from '../../../contract/schemas/orders';
import {formatPhone} from '../../features/localisation/formatPhone';
import {useFormats} from '../../features/localisation/useFormats';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {CallButton} from '../patients/CallButton';

type ReferredPatientRowProps = {patient: Order['patient']; weightKg?: number; onPress?: () => void};

export const ReferredPatientRow = ({
  patient: {name, code, age, sex, phone},
  weightKg,
  onPress,
}: ReferredPatientRowProps) => {
  const {t} = useTranslation('records');
  const formats = useFormats();
  const weight = weightKg ? t('vitals.kg', {value: weightKg}) : undefined;

  return (
    <ListRow
      title={name}
      subtitle={[formats.statedAge(age), formats.sex(sex), weight, code, formatPhone(phone)]}
      leading={<InitialsBadge name={name} />}
      onPress={onPress}
      actions={phone && <CallButton name={name} phone={phone} />}
    />
  );
};

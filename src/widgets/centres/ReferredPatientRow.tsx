import type {Order} from '../../../contract/schemas/orders';
import {formatPhone} from '../../features/localisation/formatPhone';
import {useFormats} from '../../features/localisation/useFormats';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {CallButton} from '../patients/CallButton';

type ReferredPatientRowProps = {patient: Order['patient']; onPress?: () => void};

export const ReferredPatientRow = ({
  patient: {name, code, age, sex, phone},
  onPress,
}: ReferredPatientRowProps) => {
  const formats = useFormats();

  return (
    <ListRow
      title={name}
      subtitle={[formats.statedAge(age), formats.sex(sex), code, formatPhone(phone)]}
      leading={<InitialsBadge name={name} />}
      onPress={onPress}
      actions={phone && <CallButton name={name} phone={phone} />}
    />
  );
};

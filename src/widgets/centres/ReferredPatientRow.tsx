import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';

import type {Order} from '../../../contract/schemas/orders';
import {formatPhone} from '../../features/localisation/formatPhone';
import {useToaster} from '../../features/toasts/useToaster';
import {useDevice} from '../../shared/device/useDevice';
import {IconButton} from '../../shared/ui/IconButton';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {ListRow} from '../../shared/ui/rows/ListRow';

type ReferredPatientRowProps = {patient: Order['patient']; onPress?: () => void};

export const ReferredPatientRow = ({
  patient: {name, code, age, sex, phone},
  onPress,
}: ReferredPatientRowProps) => {
  const {t} = useTranslation(['common', 'centres']);
  const {placeCall} = useDevice();
  const toaster = useToaster();
  const amount = t(`units.${age.unit}`, {count: age.count});
  const facts = [
    age.isEstimate ? t('units.about', {amount}) : amount,
    t(`sex.${sex}`),
    code,
    formatPhone(phone),
  ];

  return (
    <ListRow
      title={name}
      subtitle={facts.filter(Boolean).join(' · ')}
      leading={<InitialsBadge name={name} />}
      onPress={onPress}
      actions={
        phone && (
          <IconButton
            variant="tint"
            icon={Phone}
            label={t('centres:order.call', {name})}
            onPress={() => placeCall(phone).catch(toaster.problem)}
          />
        )
      }
    />
  );
};

import X from 'lucide-react-native/icons/x';
import {useController} from 'react-hook-form';

import {formatPhone} from '../../features/localisation/formatPhone';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {FieldShell} from '../../shared/ui/fields/FieldShell';
import {useTranslation} from '../../shared/ui/useTranslation';
import type {PatientForm} from './usePatientSchema';

/** The phones that merges have left on a record. Each can be removed. */
export const OtherPhonesField = ({form: {control}}: {form: PatientForm}) => {
  const {t} = useTranslation('patients');
  const {value: phones = [], onChange} = useController({control, name: 'otherPhones'}).field;

  return (
    phones.length > 0 && (
      <FieldShell label={t('fields.otherPhones')} hint={t('fields.otherPhonesHelp')}>
        <ChipRow>
          {phones.map(phone => (
            <Chip
              key={phone}
              isCompact
              label={formatPhone(phone)}
              trailingIcon={X}
              accessibilityLabel={t('fields.removePhone', {phone: formatPhone(phone)})}
              onPress={() => onChange(phones.filter(other => other !== phone))}
            />
          ))}
        </ChipRow>
      </FieldShell>
    )
  );
};

import {listOwed} from '../../../contract/rules/prescribing/supply';
import {OLD_PRESCRIPTION_DAYS, type Prescription} from '../../../contract/schemas/prescriptions';
import {useFormats} from '../../features/localisation/useFormats';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';

export const OldPrescriptionNotice = ({prescription}: {prescription: Prescription}) => {
  const {t} = useTranslation('centres', {keyPrefix: 'dispense'});
  const formats = useFormats();
  const {isOld, signed} = prescription;

  return (
    isOld &&
    signed &&
    listOwed(prescription).length > 0 && (
      <Notice
        tone="warning"
        title={t('old', {days: OLD_PRESCRIPTION_DAYS})}
        text={t('oldHelp', {date: formats.date(signed.date)})}
      />
    )
  );
};

import type {Prescription} from '../../../contract/schemas/prescriptions';
import {useFormats} from '../../features/localisation/useFormats';
import {Notice} from '../../shared/ui/Notice';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {useTranslation} from '../../shared/ui/useTranslation';
import {WarningNotices} from '../prescribing/WarningNotices';
import {HandoverNotices} from './HandoverNotices';
import {OldPrescriptionNotice} from './OldPrescriptionNotice';

type StatedPatient = NonNullable<Prescription['currentPatient']>;
type SafetyNoticesProps = {prescription: Prescription; patient: StatedPatient};

export const SafetyNotices = ({prescription, patient}: SafetyNoticesProps) => {
  const {t} = useTranslation('centres', {keyPrefix: 'dispense'});
  const formats = useFormats();
  const {signed, lateWarnings, confirmedWarnings} = prescription;
  const {allergies, allergiesAsked} = patient;
  const describe = ({name, age, sex, code}: StatedPatient) =>
    [name, formats.statedAge(age), formats.sex(sex), code].join(' · ');
  const asSigned = describe(signed?.patient ?? patient);

  return (
    <Gutter>
      <HandoverNotices prescription={prescription} />
      <WarningNotices
        title={t('lateWarning')}
        warnings={lateWarnings.filter(each => !each.isAcknowledged)}
      />
      <OldPrescriptionNotice prescription={prescription} />
      {asSigned !== describe(patient) && (
        <Notice
          tone="warning"
          title={t('recordChanged')}
          text={t('signedFor', {patient: asSigned})}
        />
      )}
      {allergies.length > 0 ? (
        <Notice tone="danger" text={t('allergies', {list: allergies.join(', ')})} />
      ) : (
        <Notice
          tone={allergiesAsked ? 'accent' : 'warning'}
          text={t(allergiesAsked ? 'noAllergies' : 'notAsked')}
        />
      )}
      <WarningNotices tone="warning" title={t('confirmed')} warnings={confirmedWarnings} />
      <WarningNotices
        tone="warning"
        title={t('acknowledged')}
        warnings={lateWarnings.filter(each => each.isAcknowledged)}
      />
    </Gutter>
  );
};

import {useTranslation} from 'react-i18next';

import type {Prescription} from '../../../contract/schemas/prescriptions';
import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';
import {Notice} from '../../shared/ui/Notice';
import {Gutter} from '../../shared/ui/screen/Gutter';

export const SafetyNotices = ({prescription}: {prescription: Prescription}) => {
  const {t} = useTranslation('centres', {keyPrefix: 'dispense'});
  const wording = useSafetyWording();
  const {signed, items, lateAllergies, confirmedWarnings} = prescription;
  const allergies = prescription.currentAllergies ?? signed?.patient.allergies ?? [];
  const wasAsked = signed?.patient.allergiesAsked;

  return (
    <Gutter>
      {lateAllergies.map(({medicineId, allergy}) => (
        <Notice
          key={`${medicineId} ${allergy}`}
          tone="danger"
          title={t('lateAllergy', {allergy})}
          text={t('lateAllergyHelp', {
            medicine: items.find(item => item.medicineId === medicineId)?.name,
          })}
        />
      ))}
      {allergies.length > 0 ? (
        <Notice tone="danger" text={t('allergies', {list: allergies.join(', ')})} />
      ) : (
        <Notice
          tone={wasAsked ? 'accent' : 'warning'}
          text={t(wasAsked ? 'noAllergies' : 'notAsked')}
        />
      )}
      {confirmedWarnings.map(warning => (
        <Notice
          key={warning.key}
          tone="warning"
          title={t('confirmed')}
          text={wording.finding(warning)}
        />
      ))}
    </Gutter>
  );
};

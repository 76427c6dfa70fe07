import {useState} from 'react';
import Bell from 'lucide-react-native/icons/bell';

import type {EditPatientInput} from '../../../contract/schemas/patients';
import {useEditPatient} from '../../features/api/patients/useEditPatient';
import {usePatient} from '../../features/api/patients/usePatient';
import {LANGUAGE_NAMES, LANGUAGE_OPTIONS} from '../../features/localisation/languages';
import {useToaster} from '../../features/toasts/useToaster';
import {Card} from '../../shared/ui/Card';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {StaleBanner} from '../../shared/ui/lists/StaleBanner';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import {useTranslation} from '../../shared/ui/useTranslation';

export const OwnRecordCards = ({
  patientId,
  clinicName,
}: {
  patientId: string;
  clinicName: string;
}) => {
  const {t} = useTranslation('wait', {keyPrefix: 'profile'});
  const toaster = useToaster();
  const editPatient = useEditPatient();
  const source = usePatient(patientId);
  const [isChoosing, setIsChoosing] = useState(false);
  const patient = source.data;

  if (!patient) {
    return <NotLoaded source={source} />;
  }
  const change = (changes: EditPatientInput) =>
    editPatient(patient, changes).catch(toaster.problem);

  return (
    <>
      <StaleBanner source={source} />
      <Card variant="rows">
        <ListRow
          title={patient.name}
          subtitle={clinicName}
          leading={<InitialsBadge name={patient.name} />}
        />
        <SettingsRow label={t('code')} value={patient.code} />
        <SettingsRow
          label={t('allergies')}
          value={
            patient.allergies.join(', ') || t(patient.allergiesAsked ? 'noneKnown' : 'notAsked')
          }
          detail={t('correct')}
        />
      </Card>
      <Card variant="rows">
        <SwitchRow
          icon={Bell}
          label={t('notifications')}
          detail={t('notificationsDetail')}
          isOn={patient.wantsNotices}
          onChange={wantsNotices => change({wantsNotices})}
        />
        <SettingsRow
          label={t('messageLanguage')}
          value={LANGUAGE_NAMES[patient.language]}
          onPress={() => setIsChoosing(true)}
        />
      </Card>
      <OptionSheet
        isOpen={isChoosing}
        title={t('messageLanguage')}
        options={LANGUAGE_OPTIONS}
        value={patient.language}
        onSelect={language => change({language})}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
};

import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';

import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useLayout} from '../../shared/theme/useLayout';
import {Button} from '../../shared/ui/Button';
import {FloatingAdd} from '../../shared/ui/FloatingAdd';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {NoticeBell} from '../../widgets/notices/NoticeBell';
import {PatientPicker} from '../../widgets/patients/PatientPicker';

export const PatientsScreen = () => {
  const {t} = useTranslation(['patients', 'common', 'recall']);
  const navigation = useAppNavigation();
  const {hasTwoPanes} = useLayout();

  return (
    <Screen
      title={t('common:tabs.patients')}
      actions={
        <>
          <Button
            variant="tint"
            isCompact
            icon={PhoneOutgoing}
            label={t('recall:title')}
            onPress={() => navigation.navigate('Recall')}
          />
          <NoticeBell />
        </>
      }>
      <PatientPicker
        autoFocus={hasTwoPanes}
        onPick={({id}) => navigation.navigate('PatientDetail', {patientId: id})}
      />
      <FloatingAdd label={t('register')} onPress={() => navigation.navigate('RegisterPatient')} />
    </Screen>
  );
};

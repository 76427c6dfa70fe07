import {useState} from 'react';
import FileDown from 'lucide-react-native/icons/file-down';

import {useMember} from '../../features/session/useSession';
import {Card} from '../../shared/ui/Card';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {PatientPicker} from '../patients/PatientPicker';
import {useDownload} from './useDownload';

type ExportPatientCardProps = {
  /** Without one, a press asks which patient. */
  patient?: {id: string; code: string};
};

/** Shown only to an admin. */
export const ExportPatientCard = ({patient}: ExportPatientCardProps) => {
  const {t} = useTranslation('exports');
  const member = useMember();
  const {progress, downloadPatient} = useDownload();
  const [isPicking, setIsPicking] = useState(false);

  const start = () => (patient ? downloadPatient(patient) : setIsPicking(true));

  if (!member?.isAdmin) {
    return null;
  }
  return (
    <Card>
      <SettingsRow
        icon={FileDown}
        label={t(patient ? 'thisPatient' : 'onePatient')}
        detail={progress ?? t('bundle')}
        onPress={() => !progress && start()}
      />
      {isPicking && (
        <Sheet title={t('onePatient')} onClose={() => setIsPicking(false)} hasList>
          <PatientPicker
            onPick={picked => {
              setIsPicking(false);
              downloadPatient(picked);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
};

import {useState} from 'react';
import Search from 'lucide-react-native/icons/search';

import {chooseDetails, type DetailChoices} from '../../../contract/rules/patients/mergeDetails';
import type {Patient} from '../../../contract/schemas/patients';
import {mergeRequests} from '../../features/api/merges/mergeRequests';
import {useLookAlikes} from '../../features/api/patients/useLookAlikes';
import {usePatient} from '../../features/api/patients/usePatient';
import {useRequest} from '../../features/cache/useRequest';
import type {RouteProps} from '../../features/navigation/routes';
import {useConfirmedAction} from '../../features/toasts/useConfirmedAction';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {Notice} from '../../shared/ui/Notice';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {DifferingDetails} from '../../widgets/merges/DifferingDetails';
import {EarlierMerges} from '../../widgets/merges/EarlierMerges';
import {PatientPicker} from '../../widgets/patients/PatientPicker';
import {PatientRow} from '../../widgets/patients/PatientRow';

const MergeInto = ({kept}: {kept: Patient}) => {
  const {t} = useTranslation('patients');
  const confirmAndRun = useConfirmedAction();
  const toaster = useToaster();
  const mergePatients = useRequest(mergeRequests.merge);
  const [duplicate, setDuplicate] = useState<Patient>();
  const [details, setDetails] = useState<DetailChoices>({});
  const [isPicking, setIsPicking] = useState(false);
  const likely = useLookAlikes(kept).filter(patient => patient.id !== kept.id);

  const handlePick = (patient: Patient) => {
    setDuplicate(patient);
    setDetails({});
    setIsPicking(false);
  };

  const handleMerge = ({id, code}: Patient) =>
    confirmAndRun({
      title: t('merge.question', {duplicate: code, kept: kept.code}),
      confirmLabel: t('merge.confirm'),
      action: () =>
        mergePatients({keptId: kept.id, duplicateId: id, details}).then(() => {
          setDuplicate(undefined);
          toaster.about(kept.name).success(t('merge.done'));
        }),
    });

  return (
    <ScrollScreen
      title={t('merge.title')}
      width="form"
      footer={
        duplicate && <Button label={t('merge.action')} onPress={() => handleMerge(duplicate)} />
      }>
      <GroupedCard caption={t('merge.kept')}>
        <PatientRow patient={kept} />
      </GroupedCard>
      {duplicate && (
        <GroupedCard caption={t('merge.duplicate')}>
          <PatientRow patient={duplicate} />
        </GroupedCard>
      )}
      {duplicate && (
        <DifferingDetails
          kept={kept}
          duplicate={duplicate}
          choices={chooseDetails(kept, duplicate, details)}
          onChoose={(detail, side) => setDetails({...details, [detail]: side})}
        />
      )}
      {!duplicate && likely.length > 0 && (
        <GroupedCard caption={t('merge.likely')} variant="rows">
          {likely.map(patient => (
            <PatientRow key={patient.id} patient={patient} onPress={handlePick} />
          ))}
        </GroupedCard>
      )}
      <Gutter>
        <Button
          variant="tint"
          icon={Search}
          label={t(duplicate ? 'merge.change' : 'merge.find')}
          onPress={() => setIsPicking(true)}
        />
      </Gutter>
      <Gutter>
        <Notice text={t('merge.help')} />
      </Gutter>
      <EarlierMerges kept={kept} />
      <Sheet isOpen={isPicking} title={t('merge.find')} hasList onClose={() => setIsPicking(false)}>
        <PatientPicker exceptId={kept.id} onPick={handlePick} />
      </Sheet>
    </ScrollScreen>
  );
};

export const MergePatientsScreen = ({route}: RouteProps<'MergePatients'>) => {
  const {t} = useTranslation('patients');
  const source = usePatient(route.params.patientId);
  return source.data ? (
    <MergeInto kept={source.data} />
  ) : (
    <ScrollScreen title={t('merge.title')} width="form">
      <NotLoaded source={source} />
    </ScrollScreen>
  );
};

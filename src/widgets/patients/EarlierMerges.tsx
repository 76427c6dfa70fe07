import {useTranslation} from 'react-i18next';

import type {Merge} from '../../../contract/schemas/merges';
import {mergeRequests} from '../../features/api/merges/mergeRequests';
import {useMergesQuery} from '../../features/api/merges/mergesApi';
import {useRequest} from '../../features/cache/useRequest';
import {useConfirmedAction} from '../../features/toasts/useConfirmedAction';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {PatientRow} from './PatientRow';

/** The records merged into a patient. The newest can be separated again. */
export const EarlierMerges = ({patientId}: {patientId: string}) => {
  const {t} = useTranslation(['patients', 'common']);
  const confirmAndRun = useConfirmedAction();
  const toaster = useToaster();
  const merges = useMergesQuery({patientId}).currentData?.items ?? [];
  const undoMerge = useRequest(mergeRequests.undo);

  const handleUndo = ({id, duplicate: {code}}: Merge) =>
    confirmAndRun({
      title: t('merge.undoQuestion', {code}),
      text: t('merge.undoHelp'),
      confirmLabel: t('merge.undo'),
      action: () => undoMerge({id}).then(() => toaster.success(t('merge.undone'))),
    });

  return (
    merges.length > 0 && (
      <GroupedCard caption={t('merge.earlier')} variant="rows">
        {merges.map((merge, index) => (
          <PatientRow
            key={merge.id}
            patient={merge.duplicate}
            actions={
              index === 0 && (
                <Button
                  variant="tint"
                  isCompact
                  label={t('common:actions.undo')}
                  onPress={() => handleUndo(merge)}
                />
              )
            }
          />
        ))}
      </GroupedCard>
    )
  );
};

import {useState} from 'react';

import type {Merge} from '../../../contract/schemas/merges';
import type {Patient} from '../../../contract/schemas/patients';
import {useMergesQuery} from '../../features/api/merges/mergesApi';
import {Button} from '../../shared/ui/Button';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useReopen} from '../forms/useReopen';
import {PatientRow} from '../patients/PatientRow';
import {UndoMergeSheet} from './UndoMergeSheet';

/** The records merged into a patient. The newest can be separated again. */
export const EarlierMerges = ({kept}: {kept: Patient}) => {
  const {t} = useTranslation(['patients', 'common']);
  const merges = useMergesQuery({patientId: kept.id}).currentData?.items ?? [];
  const [undoing, setUndoing] = useState<Merge>();
  useReopen<Merge>(['undoMerge', kept.id], setUndoing);

  return (
    <>
      {merges.length > 0 && (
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
                    onPress={() => setUndoing(merge)}
                  />
                )
              }
            />
          ))}
        </GroupedCard>
      )}
      {undoing && (
        <UndoMergeSheet merge={undoing} kept={kept} onClose={() => setUndoing(undefined)} />
      )}
    </>
  );
};

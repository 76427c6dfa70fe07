import {useController} from 'react-hook-form';

import {
  type Addition,
  type Merge,
  type Owners,
  undoMergeInput,
} from '../../../contract/schemas/merges';
import type {Patient} from '../../../contract/schemas/patients';
import {mergeRequests} from '../../features/api/merges/mergeRequests';
import {useMergeAdditionsQuery} from '../../features/api/merges/mergesApi';
import {useRequest} from '../../features/cache/useRequest';
import {useListSource} from '../../features/cache/useSource';
import {useToaster} from '../../features/toasts/useToaster';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {useAppForm} from '../forms/useAppForm';
import {AdditionChoice} from './AdditionChoice';

type UndoMergeSheetProps = {merge: Merge; kept: Patient; onClose: () => void};

/** A weight or a report follows the choice made for its visit, until it has one of its own. */
const ownerOf = ({id, visitId = id, owner}: Addition, chosen: Owners = {}) =>
  chosen[id] ?? chosen[visitId] ?? owner;

export const UndoMergeSheet = ({merge, kept, onClose}: UndoMergeSheetProps) => {
  const {t} = useTranslation('patients');
  const {id, keptBefore, duplicate} = merge;
  const toaster = useToaster();
  const undoMerge = useRequest(mergeRequests.undo);
  const source = useListSource(useMergeAdditionsQuery({id}));
  const additions = source.items;
  const form = useAppForm({
    schema: undoMergeInput,
    defaultValues: {owners: {}},
    keep: {
      id: ['undoMerge', kept.id, id],
      title: t('merge.undo'),
      about: kept.name,
      openedWith: merge,
    },
    onSubmit: async ({owners}) => {
      const shown = (additions ?? []).map(each => [each.id, ownerOf(each, owners)] as const);
      await undoMerge({id, owners: Object.fromEntries(shown)});
      toaster.about(kept.name).success(t('merge.undone'));
    },
    onSuccess: onClose,
  });
  const {value: chosen, onChange} = useController({control: form.control, name: 'owners'}).field;
  const ownerNames = {
    kept: `${keptBefore.name ?? kept.name} · ${kept.code}`,
    duplicate: `${duplicate.name} · ${duplicate.code}`,
    both: t('merge.both'),
  };

  return (
    <FormSheet
      title={t('merge.undoQuestion', {code: duplicate.code})}
      subtitle={t('merge.undoHelp')}
      form={form}
      submitLabel={t('merge.undo')}
      renderFooter={buttons => additions && buttons}
      onClose={onClose}>
      {additions ? (
        <>
          <Notice text={t(additions.length > 0 ? 'merge.whose' : 'merge.nothingAdded')} />
          {additions.map(addition => (
            <AdditionChoice
              key={addition.id}
              addition={addition}
              kept={kept}
              ownerNames={ownerNames}
              owner={ownerOf(addition, chosen)}
              onChange={owner => onChange({...chosen, [addition.id]: owner})}
            />
          ))}
        </>
      ) : (
        <NotLoaded source={source} notSavedText={t('merge.needsConnection')} />
      )}
    </FormSheet>
  );
};

import {memo, useState} from 'react';
import {v4 as newId} from 'uuid';
import * as z from 'zod';

import {toDraftItem} from '../../../contract/rules/prescribing/toDraftItem';
import {type GroupExtras, groupFields, MAX_GROUP_ITEMS} from '../../../contract/schemas/groups';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {saveGroup} from '../../features/api/groups/groupWrites';
import {useGroups} from '../../features/api/groups/useGroups';
import {selectVisitAsTyped} from '../../features/api/visits/typedText';
import {toExtras, visitPlans} from '../../features/api/visits/visitPlan';
import {useSend} from '../../features/outbox/useSend';
import {useAppStore} from '../../features/redux/hooks';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormCheckbox} from '../forms/FormCheckbox';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {useReopen} from '../forms/useReopen';
import type {VisitFieldProps} from '../visits/useTypedField';
import {SameNameNotice} from './SameNameNotice';
import {useDraftList} from './useDraftList';
import {useGroupText} from './useGroupText';

const nameInput = groupFields.pick({name: true}).extend({hasExtras: z.boolean()});

type NewGroup = {id: string; items: PrescriptionItem[]; extras?: GroupExtras};

type NameGroupSheetProps = {visitId: string; group: NewGroup; onClose: () => void};

const NameGroupSheet = ({visitId, group, onClose}: NameGroupSheetProps) => {
  const {t} = useTranslation('prescribing');
  const toaster = useToaster();
  const send = useSend();
  const groups = useGroups().items;
  const ownerDoctorId = useMember()?.id ?? null;
  const {id, items, extras = {}} = group;
  const extrasText = useGroupText()(extras);
  const form = useAppForm({
    schema: nameInput,
    defaultValues: {name: '', hasExtras: true},
    keep: {id: ['groupName', visitId], title: t('draft.saveAsGroup'), openedWith: group},
    onSubmit: async ({name, hasExtras}) => {
      if (await send(saveGroup({id, items, ownerDoctorId, name, ...(hasExtras && extras)}))) {
        toaster.success(t('groups.saved'));
      }
    },
    onSuccess: onClose,
  });

  return (
    <FormSheet title={t('draft.saveAsGroup')} form={form} onClose={onClose}>
      <FormTextField form={form} name="name" label={t('groups.name')} autoFocus />
      <SameNameNotice kind="groups" name={form.watch('name')} among={groups} ownId={group.id} />
      {!!extrasText && (
        <FormCheckbox
          form={form}
          name="hasExtras"
          label={t('groups.withExtras')}
          detail={extrasText}
        />
      )}
    </FormSheet>
  );
};

export const SaveAsGroupButton = memo(({visit, subject}: VisitFieldProps) => {
  const {t} = useTranslation('prescribing');
  const toaster = useToaster();
  const {getState} = useAppStore();
  const {read} = useDraftList(subject);
  const [group, setGroup] = useState<NewGroup>();
  useReopen<NewGroup>(['groupName', subject.visitId], setGroup);

  const readExtras = () => {
    const {diagnosis, advice} = selectVisitAsTyped(getState(), visit);
    return {diagnosis, advice, ...toExtras(visitPlans.select(getState(), visit.id))};
  };

  const handleOpen = () =>
    read().length > MAX_GROUP_ITEMS
      ? toaster.problem({code: 'too_many', values: {limit: MAX_GROUP_ITEMS}})
      : setGroup({id: newId(), items: read().map(item => toDraftItem(item)), extras: readExtras()});

  return (
    <>
      <Button variant="link" label={t('draft.saveAsGroup')} onPress={handleOpen} />
      {group && (
        <NameGroupSheet
          visitId={subject.visitId}
          group={group}
          onClose={() => setGroup(undefined)}
        />
      )}
    </>
  );
});

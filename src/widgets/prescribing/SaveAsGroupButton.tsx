import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';

import {toDraftItem} from '../../../contract/rules/prescribing/toDraftItem';
import {MAX_GROUP_ITEMS, saveGroupInput} from '../../../contract/schemas/groups';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {saveGroup} from '../../features/api/groups/groupWrites';
import {useGroups} from '../../features/api/groups/useGroups';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useSend} from '../../features/outbox/useSend';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {useReopen} from '../forms/useReopen';
import {SameNameNotice} from './SameNameNotice';
import {useDraftList} from './useDraftList';

const nameInput = saveGroupInput.pick({name: true});

type NewGroup = {id: string; items: PrescriptionItem[]};

type NameGroupSheetProps = {visitId: string; group: NewGroup; onClose: () => void};

const NameGroupSheet = ({visitId, group, onClose}: NameGroupSheetProps) => {
  const {t} = useTranslation('prescribing');
  const toaster = useToaster();
  const send = useSend();
  const groups = useGroups().items;
  const ownerDoctorId = useMember()?.id ?? null;
  const form = useAppForm({
    schema: nameInput,
    defaultValues: {name: ''},
    keep: {id: ['groupName', visitId], title: t('draft.saveAsGroup'), openedWith: group},
    onSubmit: async ({name}) => {
      if (await send(saveGroup({...group, ownerDoctorId, name}))) {
        toaster.success(t('groups.saved'));
      }
    },
    onSuccess: onClose,
  });

  return (
    <FormSheet title={t('draft.saveAsGroup')} form={form} onClose={onClose}>
      <FormTextField form={form} name="name" label={t('groups.name')} autoFocus />
      <SameNameNotice kind="groups" name={form.watch('name')} among={groups} ownId={group.id} />
    </FormSheet>
  );
};

export const SaveAsGroupButton = memo(({subject}: {subject: VisitSubject}) => {
  const {t} = useTranslation('prescribing');
  const toaster = useToaster();
  const {read} = useDraftList(subject);
  const [group, setGroup] = useState<NewGroup>();
  useReopen<NewGroup>(['groupName', subject.visitId], setGroup);

  const handleOpen = () =>
    read().length > MAX_GROUP_ITEMS
      ? toaster.problem({code: 'too_many', values: {limit: MAX_GROUP_ITEMS}})
      : setGroup({id: newId(), items: read().map(item => toDraftItem(item))});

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

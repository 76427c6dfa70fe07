import {zodResolver} from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';

import {mayEditGroup} from '../../../contract/rules/prescribing/mayEditGroup';
import type {Member} from '../../../contract/schemas/accounts';
import {type Group, saveGroupInput} from '../../../contract/schemas/groups';
import {deleteGroup, saveGroup} from '../../features/api/groups/groupWrites';
import {useGroups} from '../../features/api/groups/useGroups';
import type {RouteProps} from '../../features/navigation/routes';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSend} from '../../features/outbox/useSend';
import {useMember} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {IconButton} from '../../shared/ui/IconButton';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {Notice} from '../../shared/ui/Notice';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {Screen} from '../../shared/ui/screen/Screen';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {useLeaveWhenDone} from '../../shared/ui/screen/useLeaveWhenDone';
import {TickBox} from '../../shared/ui/TickBox';
import {useSaving} from '../../shared/ui/useSaving';
import {GroupItemsField} from '../../widgets/prescribing/GroupItemsField';

type GroupFormProps = {member: Member; group?: Group};

const GroupForm = ({member, group}: GroupFormProps) => {
  const {t} = useTranslation(['prescribing', 'common']);
  const navigation = useAppNavigation();
  const send = useSend();
  const confirm = useConfirm();
  const editable = group && mayEditGroup(member, group) ? group : undefined;
  const isCopy = group !== editable;
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(saveGroupInput),
    defaultValues: {
      name: group?.name ?? '',
      items: group?.items ?? [],
      isShared: member.role === 'staff' || editable?.ownerDoctorId === null,
    },
  });
  const items = useController({control, name: 'items'});
  const sharing = useController({control, name: 'isShared'}).field;

  const leave = useLeaveWhenDone(formState.isDirty);
  const {problem, closeAfter} = useSaving(() => leave(() => navigation.popTo('Groups')));

  const handleSave = handleSubmit(({isShared, ...values}) =>
    closeAfter(
      send(
        saveGroup({
          ...values,
          id: editable?.id ?? newId(),
          ownerDoctorId: isShared ? null : member.id,
        }),
      ),
    ),
  );

  const handleDelete = async ({id, name}: Group) => {
    const question = {title: t('groups.deleteTitle', {name}), text: t('groups.deleteText')};
    if (await confirm({...question, confirmLabel: t('common:actions.delete'), isDanger: true})) {
      await closeAfter(send(deleteGroup({id, name})));
    }
  };

  return (
    <ScrollScreen
      title={group?.name ?? t('groups.new')}
      actions={
        editable && (
          <IconButton
            icon={Trash2}
            label={t('groups.delete')}
            onPress={() => handleDelete(editable)}
          />
        )
      }
      footer={
        <>
          <ProblemNotice problem={items.fieldState.error?.message ?? problem} />
          <Button
            label={t(isCopy ? 'groups.saveCopy' : 'common:actions.save')}
            onPress={handleSave}
          />
        </>
      }>
      {isCopy && (
        <Gutter>
          <Notice text={t('groups.adminOnly')} />
        </Gutter>
      )}
      <Card variant="form">
        <FormTextField control={control} name="name" label={t('groups.name')} />
        {member.role === 'doctor' && member.isAdmin && (
          <TickBox
            label={t('groups.share')}
            detail={t('groups.shareDetail')}
            isChecked={Boolean(sharing.value)}
            onChange={sharing.onChange}
          />
        )}
      </Card>
      <GroupItemsField
        items={items.field.value.map(item => ({frequency: '', instructions: '', ...item}))}
        onChange={items.field.onChange}
      />
    </ScrollScreen>
  );
};

export const GroupEditorScreen = ({route}: RouteProps<'GroupEditor'>) => {
  const {t} = useTranslation('prescribing');
  const member = useMember();
  const groups = useGroups();
  const groupId = route.params?.groupId;
  // The form keeps the group that it opened with, also while deleting it.
  const [group, setGroup] = useState<Group>();
  const found = groups.items?.find(({id}) => id === groupId);
  if (found && group?.id !== found.id) {
    setGroup(found);
  }

  if (!member || (groupId && !group)) {
    return (
      <Screen title={t('groups.group')}>
        <NotLoaded source={groups.items ? {...groups, problem: {code: 'access_denied'}} : groups} />
      </Screen>
    );
  }
  return <GroupForm key={group?.id} member={member} group={group} />;
};

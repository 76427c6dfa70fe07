import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {v4 as newId} from 'uuid';

import {mayEditGroup} from '../../../contract/rules/prescribing/mayEditGroup';
import {toDraftItem} from '../../../contract/rules/prescribing/toDraftItem';
import type {Member} from '../../../contract/schemas/accounts';
import {type Group, groupForm} from '../../../contract/schemas/groups';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {NO_EXTRAS} from '../../features/api/groups/groupsApi';
import {deleteGroup, saveGroup} from '../../features/api/groups/groupWrites';
import {useGroups} from '../../features/api/groups/useGroups';
import {selectFindMedicine} from '../../features/api/medicines/selectMedicines';
import type {RouteProps} from '../../features/navigation/routes';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSend} from '../../features/outbox/useSend';
import {useAppSelector} from '../../features/redux/hooks';
import {useMember} from '../../features/session/useSession';
import {Card} from '../../shared/ui/Card';
import {IconButton} from '../../shared/ui/IconButton';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {Notice} from '../../shared/ui/Notice';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {NotLoadedScreen} from '../../shared/ui/screen/NotLoadedScreen';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormCheckbox} from '../../widgets/forms/FormCheckbox';
import {FormFooter} from '../../widgets/forms/FormFooter';
import {FormTextField} from '../../widgets/forms/FormTextField';
import {useAppForm} from '../../widgets/forms/useAppForm';
import {useLeaveGuard} from '../../widgets/forms/useLeaveGuard';
import {offerTests} from '../../widgets/orders/offerTests';
import {GroupExtrasFields} from '../../widgets/prescribing/GroupExtrasFields';
import {GroupItemsField} from '../../widgets/prescribing/GroupItemsField';
import {SameNameNotice} from '../../widgets/prescribing/SameNameNotice';

type GroupFormProps = {member: Member; group?: Group};

const GroupForm = ({member, group}: GroupFormProps) => {
  const {t} = useTranslation(['prescribing', 'common']);
  const navigation = useAppNavigation();
  const send = useSend();
  const confirm = useConfirm();
  const editable = group && mayEditGroup(member, group) ? group : undefined;
  const isCopy = group !== editable;
  const groups = useGroups().items;
  const findMedicine = useAppSelector(selectFindMedicine);
  const [groupId] = useState(() => editable?.id ?? newId());
  const toCurrent = (item: PrescriptionItem) => toDraftItem(item, findMedicine(item.medicineId));
  const {diagnosis, tests, advice, followUpInterval} = group ?? NO_EXTRAS;

  const form = useAppForm({
    schema: groupForm,
    defaultValues: {
      name: group?.name ?? '',
      items: group?.items ?? [],
      diagnosis,
      tests,
      typedTest: '',
      advice,
      followUpInterval,
      isShared: member.role === 'staff' || editable?.ownerDoctorId === null,
    },
    keep: {id: ['group', group?.id], title: group?.name ?? t('groups.new')},
    onSubmit: ({items, isShared, typedTest, ...fields}) =>
      send(
        saveGroup({
          ...fields,
          id: groupId,
          tests: offerTests(fields.tests ?? [], typedTest).chosen,
          items: items.map(toCurrent),
          ownerDoctorId: isShared ? null : member.id,
        }),
      ),
    onSuccess: (): void => leave(() => navigation.popTo('Groups')),
  });
  const items = useController({control: form.control, name: 'items'}).field;
  const leave = useLeaveGuard(form);

  const handleDelete = async ({id, name}: Group) => {
    const question = {title: t('groups.deleteTitle', {name}), text: t('groups.deleteText')};
    if (await confirm({...question, confirmLabel: t('common:actions.delete'), isDanger: true})) {
      await form.run(() => send(deleteGroup({id, name})));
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
      footer={<FormFooter form={form} submitLabel={isCopy ? t('groups.saveCopy') : undefined} />}>
      {isCopy && (
        <Gutter>
          <Notice text={t('groups.adminOnly')} />
        </Gutter>
      )}
      <Card variant="form">
        <FormTextField form={form} name="name" label={t('groups.name')} />
        <SameNameNotice kind="groups" name={form.watch('name')} among={groups} ownId={groupId} />
        {member.role === 'doctor' && member.isAdmin && (
          <FormCheckbox
            form={form}
            name="isShared"
            label={t('groups.share')}
            detail={t('groups.shareDetail')}
          />
        )}
      </Card>
      <GroupItemsField
        groupId={group?.id}
        items={items.value.map(item => toCurrent({frequency: '', instructions: '', ...item}))}
        onChange={items.onChange}
      />
      <GroupExtrasFields form={form} />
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
      <NotLoadedScreen
        title={t('groups.group')}
        source={groups.items ? {...groups, problem: {code: 'access_denied'}} : groups}
      />
    );
  }
  return <GroupForm key={group?.id} member={member} group={group} />;
};

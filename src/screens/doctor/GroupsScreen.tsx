import Layers from 'lucide-react-native/icons/layers';

import type {Group} from '../../../contract/schemas/groups';
import {useGroups} from '../../features/api/groups/useGroups';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {DetailText} from '../../shared/ui/DetailText';
import {FloatingAdd} from '../../shared/ui/FloatingAdd';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {DataList} from '../../shared/ui/lists/DataList';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useGroupText} from '../../widgets/prescribing/useGroupText';
import {useMedicineNames} from '../../widgets/prescribing/useMedicineNames';

export const GroupsScreen = () => {
  const {t} = useTranslation('prescribing');
  const navigation = useAppNavigation();
  const groups = useGroups();
  const listNames = useMedicineNames();
  const describe = useGroupText();
  const ownFirst = groups.items
    ?.slice()
    .sort((a, b) => Number(!a.ownerDoctorId) - Number(!b.ownerDoctorId));

  const renderGroup = ({id, name, items, ...extras}: Group) => (
    <ListRow
      title={name}
      leading={<InitialsBadge name={name} />}
      hasChevron
      onPress={() => navigation.navigate('GroupEditor', {groupId: id})}>
      <DetailText numberOfLines={2}>{listNames(items)}</DetailText>
      <DetailText numberOfLines={2}>{describe(extras)}</DetailText>
    </ListRow>
  );

  return (
    <Screen title={t('groups.title')}>
      <DataList
        source={{...groups, items: ownFirst}}
        keyOf={group => group.id}
        captionOf={group => t(group.ownerDoctorId ? 'groups.own' : 'groups.shared')}
        renderRow={renderGroup}
        empty={{icon: Layers, title: t('groups.none'), text: t('groups.empty')}}
      />
      <FloatingAdd label={t('groups.new')} onPress={() => navigation.navigate('GroupEditor')} />
    </Screen>
  );
};

import UsersRound from 'lucide-react-native/icons/users-round';

import {useAuditedMembersQuery} from '../../features/api/audit/auditApi';
import {useListSource} from '../../features/cache/useSource';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {DataList} from '../../shared/ui/lists/DataList';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';

type MemberFilterSheetProps = {
  onPick: (member: {id: string; name: string}) => void;
  onClose: () => void;
};

export const MemberFilterSheet = ({onPick, onClose}: MemberFilterSheetProps) => {
  const {t} = useTranslation(['audit', 'common']);
  const source = useListSource(useAuditedMembersQuery());

  return (
    <Sheet title={t('filters.member')} onClose={onClose} hasList>
      <DataList
        source={source}
        keyOf={member => member.id}
        renderRow={({id, displayName: name, role, centreName}) => (
          <ListRow
            leading={<InitialsBadge name={name} />}
            title={name}
            subtitle={centreName ?? t(`common:roles.${role}`)}
            onPress={() => onPick({id, name})}
          />
        )}
        empty={{icon: UsersRound, text: t('noMembers')}}
      />
    </Sheet>
  );
};

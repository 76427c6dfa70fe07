import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';

import type {Colleague, Invite} from '../../../contract/schemas/members';
import {useColleaguesInfiniteQuery, useInvitesQuery} from '../../features/api/members/membersApi';
import {useListSource, usePagedSource} from '../../features/cache/useSource';
import {Button} from '../../shared/ui/Button';
import {DataList} from '../../shared/ui/lists/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {InviteRow} from '../../widgets/accounts/InviteRow';
import {InviteSheet} from '../../widgets/accounts/InviteSheet';
import {ColleagueRow} from '../../widgets/admin/ColleagueRow';
import {useKeptSheet} from '../../widgets/forms/useReopen';

const FRESH = {refetchOnMountOrArgChange: true};

const groupOf = (row: Colleague | Invite) => {
  if ('isActive' in row) {
    return row.isActive ? 'active' : 'inactive';
  }
  return 'invited';
};

export const MembersScreen = () => {
  const {t} = useTranslation('admin');
  const colleagues = usePagedSource(useColleaguesInfiniteQuery(undefined, FRESH));
  const invites = useListSource(useInvitesQuery(undefined, FRESH));
  const [isInviting, setIsInviting] = useKeptSheet(['invite', undefined]);

  const byName =
    colleagues.items &&
    [...colleagues.items].sort((a, b) => a.displayName.localeCompare(b.displayName));
  const source = {
    ...colleagues,
    items: byName && [
      ...byName.filter(({isActive}) => isActive),
      ...(invites.items ?? []),
      ...byName.filter(({isActive}) => !isActive),
    ],
    problem: colleagues.problem ?? invites.problem,
    refresh: () => Promise.all([colleagues.refresh(), invites.refresh()]),
  };

  return (
    <Screen
      title={t('members.title')}
      footer={
        <Button
          icon={UserRoundPlus}
          label={t('invites.title')}
          onPress={() => setIsInviting(true)}
        />
      }>
      <DataList
        source={source}
        keyOf={({id}) => id}
        captionOf={row => t(`members.${groupOf(row)}`)}
        renderRow={row =>
          'isActive' in row ? <ColleagueRow colleague={row} /> : <InviteRow invite={row} />
        }
        empty={{icon: UsersRound, text: t('members.none')}}
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
};

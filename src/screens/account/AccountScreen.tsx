import {displayNameInput} from '../../../contract/schemas/members';
import {useAccountQuery} from '../../features/api/accounts/accountApi';
import {useChangeProfile, useProfile} from '../../features/api/accounts/useProfile';
import {useRecordSource} from '../../features/cache/useSource';
import {Card} from '../../shared/ui/Card';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {StaleBanner} from '../../shared/ui/lists/StaleBanner';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {SectionHeading} from '../../shared/ui/SectionHeading';
import {useTranslation} from '../../shared/ui/useTranslation';
import {SignInDetailsCard} from '../../widgets/accounts/SignInDetailsCard';
import {SignOutRow} from '../../widgets/accounts/SignOutRow';
import {SwitchMemberRow} from '../../widgets/accounts/SwitchMemberRow';
import {EditableRow} from '../../widgets/forms/EditableRow';
import {LanguageRow} from '../../widgets/language/LanguageRow';

export const AccountScreen = () => {
  const {t} = useTranslation(['accounts', 'common']);
  const member = useProfile();
  const save = useChangeProfile();
  const source = useRecordSource(useAccountQuery());
  if (!member) {
    return null;
  }
  return (
    <ScrollScreen title={t('account.title')}>
      {source.data && <StaleBanner source={source} />}
      <Card variant="rows">
        <ListRow
          leading={<InitialsBadge name={member.displayName} />}
          title={member.displayName}
          subtitle={`${t(`common:roles.${member.role}`)} · ${member.placeName}`}
        />
        {member.role !== 'patient' && (
          <EditableRow
            formId={['profile', 'displayName']}
            label={t('fields.name')}
            value={member.displayName}
            schema={displayNameInput}
            field={{kind: 'name'}}
            onSave={displayName => save({displayName})}
          />
        )}
      </Card>
      <SectionHeading title={t('account.signIn')} />
      {source.data ? <SignInDetailsCard account={source.data} /> : <NotLoaded source={source} />}
      <Card variant="rows">
        <LanguageRow />
        <SwitchMemberRow />
        <SignOutRow />
      </Card>
    </ScrollScreen>
  );
};

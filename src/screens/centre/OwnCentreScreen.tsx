import {useState} from 'react';
import KeyRound from 'lucide-react-native/icons/key-round';
import UsersRound from 'lucide-react-native/icons/users-round';

import {linkCentreInput} from '../../../contract/schemas/centres';
import {centreRequests} from '../../features/api/centres/centreRequests';
import {useCentres} from '../../features/api/centres/useCentres';
import {useRequest} from '../../features/cache/useRequest';
import type {RouteProps} from '../../features/navigation/routes';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {Card} from '../../shared/ui/Card';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {DataList} from '../../shared/ui/lists/DataList';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AccountRow} from '../../widgets/accounts/AccountRow';
import {SignOutRow} from '../../widgets/accounts/SignOutRow';
import {EditSheet} from '../../widgets/forms/EditSheet';

export const OwnCentreScreen = ({navigation}: RouteProps<'OwnCentre'>) => {
  const {t} = useTranslation('centres', {keyPrefix: 'own'});
  const member = useMember();
  const toaster = useToaster();
  const centres = useCentres();
  const link = useRequest(centreRequests.linkClinic);
  const [isLinking, setIsLinking] = useState(false);

  const handleLink = async (code: string) => {
    await link({code});
    toaster.success(t('linked'));
  };

  return (
    <Screen title={t('title')} subtitle={member?.placeName}>
      <DataList
        source={{...centres, items: centres.items?.[0]?.clinics}}
        keyOf={clinic => clinic.id}
        captionOf={() => t('clinics')}
        renderRow={({name}) => <ListRow title={name} leading={<InitialsBadge name={name} />} />}
        empty={{icon: KeyRound, title: t('noClinics'), text: t('codeHint')}}
        header={
          <Card variant="rows">
            {member?.isAdmin && (
              <SettingsRow icon={KeyRound} label={t('link')} onPress={() => setIsLinking(true)} />
            )}
            {member?.isAdmin && (
              <SettingsRow
                icon={UsersRound}
                label={t('users')}
                onPress={() => navigation.navigate('Members')}
              />
            )}
            <AccountRow />
            <SignOutRow />
          </Card>
        }
      />
      <EditSheet
        isOpen={isLinking}
        title={t('link')}
        label={t('code')}
        field={{hint: t('codeHint'), autoCapitalize: 'characters', autoCorrect: false}}
        keep={false}
        schema={linkCentreInput.shape.code}
        saveLabel={t('linkAction')}
        onSave={handleLink}
        onClose={() => setIsLinking(false)}
      />
    </Screen>
  );
};

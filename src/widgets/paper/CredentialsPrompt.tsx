import IdCard from 'lucide-react-native/icons/id-card';

import {useProfile} from '../../features/api/accounts/useProfile';
import {Card} from '../../shared/ui/Card';
import {lazyPart} from '../../shared/ui/lazyPart';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useKeptSheet} from '../forms/useReopen';

const CredentialsSheet = lazyPart(() => import('./CredentialsSheet').then(m => m.CredentialsSheet));

/** For a doctor who has given neither. One who was invited never sees the admin's checklist. */
export const CredentialsPrompt = () => {
  const {t} = useTranslation(['paper', 'admin']);
  const profile = useProfile();
  const [isEditing, setIsEditing] = useKeptSheet(['credentials']);

  return (
    <>
      {profile && !profile.qualification && !profile.registrationNumber && (
        <Card variant="rows">
          <ListRow
            hasChevron
            icon={IdCard}
            title={t('admin:checklist.credentials')}
            subtitle={t('noCredentials')}
            onPress={() => setIsEditing(true)}
          />
        </Card>
      )}
      {isEditing && <CredentialsSheet onClose={() => setIsEditing(false)} />}
    </>
  );
};

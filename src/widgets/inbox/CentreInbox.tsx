import {useState} from 'react';
import Settings from 'lucide-react-native/icons/settings';

import type {InboxView} from '../../../contract/schemas/pharmacyInbox';
import {useCentres} from '../../features/api/centres/useCentres';
import {useDebounced} from '../../features/clock/useDebounced';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {IconButton} from '../../shared/ui/IconButton';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {CENTRE_ICONS} from '../centres/centreIcons';
import {NoticeBell} from '../notices/NoticeBell';
import {OrderInbox} from './OrderInbox';
import {PrescriptionInbox} from './PrescriptionInbox';

export const CentreInbox = ({view}: {view: InboxView}) => {
  const {t} = useTranslation(['centres', 'common']);
  const {navigate} = useAppNavigation();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim()) || undefined;
  const centres = useCentres();
  const centre = centres.items?.[0];
  const isPharmacy = centre?.type === 'pharmacy';
  const List = isPharmacy ? PrescriptionInbox : OrderInbox;

  return (
    <Screen
      title={t(`common:tabs.${view}`)}
      subtitle={centre?.name}
      actions={
        <>
          <NoticeBell />
          <IconButton
            icon={Settings}
            label={t('own.title')}
            onPress={() => navigate('OwnCentre')}
          />
        </>
      }>
      {centre ? (
        <List
          view={view}
          q={q}
          header={
            <Gutter>
              <SearchField label={t('search.label')} value={text} onChangeText={setText} />
            </Gutter>
          }
          empty={{
            icon: CENTRE_ICONS[centre.type],
            title: q ? t('search.noMatch') : t(`inbox.${view}.title`),
            text: q
              ? t('search.help')
              : t(`inbox.${view}.${isPharmacy ? 'prescriptions' : 'orders'}`),
          }}
        />
      ) : (
        <NotLoaded source={centres} />
      )}
    </Screen>
  );
};

import {useState} from 'react';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Tv from 'lucide-react-native/icons/tv';
import {Linking} from 'react-native';

import {type DisplayLink, displayLinkInput} from '../../../contract/schemas/waitingRoom';
import {displayLinkRequests} from '../../features/api/waitingRoom/displayLinkRequests';
import {useDisplayLinksQuery} from '../../features/api/waitingRoom/waitingRoomApi';
import {useRequest} from '../../features/cache/useRequest';
import {useListSource} from '../../features/cache/useSource';
import {useFormats} from '../../features/localisation/useFormats';
import {useConfirmedAction} from '../../features/toasts/useConfirmedAction';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {IconButton} from '../../shared/ui/IconButton';
import {DataList} from '../../shared/ui/lists/DataList';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {EditSheet} from '../../widgets/forms/EditSheet';
import {useKeptSheet} from '../../widgets/forms/useReopen';
import {QrLinkSheet} from '../../widgets/tokenLink/QrLinkSheet';

export const DisplayLinksScreen = () => {
  const {t} = useTranslation('wait', {keyPrefix: 'displayLinks'});
  const {date} = useFormats();
  const confirmAndRun = useConfirmedAction();
  const toaster = useToaster();
  const source = useListSource(useDisplayLinksQuery());
  const create = useRequest(displayLinkRequests.create);
  const revoke = useRequest(displayLinkRequests.revoke);
  const [isAdding, setIsAdding] = useKeptSheet(['displayLink']);
  const [shown, setShown] = useState<DisplayLink>();

  const handleRevoke = ({id, name}: DisplayLink) =>
    confirmAndRun({
      title: t('revokeTitle', {name}),
      text: t('revokeText'),
      confirmLabel: t('revoke'),
      isDanger: true,
      action: () => revoke({id}),
    });

  return (
    <Screen
      title={t('title')}
      width="form"
      footer={<Button label={t('add')} onPress={() => setIsAdding(true)} />}>
      <DataList
        source={source}
        keyOf={link => link.id}
        renderRow={link => (
          <ListRow
            title={link.name}
            subtitle={t('added', {date: date(link.createdAt)})}
            icon={Tv}
            onPress={() => setShown(link)}
            actions={
              <IconButton
                icon={Trash2}
                label={t('revokeNamed', {name: link.name})}
                onPress={() => handleRevoke(link)}
              />
            }
          />
        )}
        empty={{icon: Tv, title: t('emptyTitle'), text: t('emptyText')}}
      />
      <EditSheet
        isOpen={isAdding}
        title={t('add')}
        label={t('name')}
        initialText={t('usualName')}
        keep={{id: ['displayLink']}}
        schema={displayLinkInput.shape.name}
        onSave={async name => setShown(await create({name}))}
        onClose={() => setIsAdding(false)}
      />
      {shown && !isAdding && (
        <QrLinkSheet
          title={shown.name}
          link={shown.url}
          help={t('help')}
          action={
            <Button
              label={t('open')}
              onPress={() => Linking.openURL(shown.url).catch(toaster.problem)}
            />
          }
          onClose={() => setShown(undefined)}
        />
      )}
    </Screen>
  );
};

import Send from 'lucide-react-native/icons/send';
import {StyleSheet, View} from 'react-native';

import {type Centre, inviteCentreInput} from '../../../contract/schemas/centres';
import {centreRequests} from '../../features/api/centres/centreRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useConfirmedAction} from '../../features/toasts/useConfirmedAction';
import {useToaster} from '../../features/toasts/useToaster';
import {sizes} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';
import {EditSheet} from '../forms/EditSheet';
import {useKeptSheet} from '../forms/useReopen';
import {CENTRE_ICONS} from './centreIcons';

export const CentreCard = ({centre: {id, name, type, users = []}}: {centre: Centre}) => {
  const {t} = useTranslation('centres');
  const toaster = useToaster();
  const confirmAndRun = useConfirmedAction();
  const unlink = useRequest(centreRequests.unlink);
  const inviteAgain = useRequest(centreRequests.inviteAgain);
  const [isInviting, setIsInviting] = useKeptSheet(['inviteCentreAgain', id]);

  const handleUnlink = () =>
    confirmAndRun({
      title: t('partners.unlinkQuestion', {name}),
      text: t(type === 'pharmacy' ? 'partners.unlinkPharmacyHelp' : 'partners.unlinkHelp'),
      confirmLabel: t('partners.unlink'),
      isDanger: true,
      action: () => unlink({id}),
    });

  const handleInvite = async (email: string) => {
    await inviteAgain({id, email});
    toaster.success(t('partners.invited', {email}));
  };

  return (
    <>
      <Card variant="rows">
        <ListRow
          icon={CENTRE_ICONS[type]}
          title={name}
          subtitle={t(`types.${type}`)}
          actions={
            <Button
              isCompact
              variant="grey"
              label={t('partners.unlink')}
              accessibilityLabel={t('partners.unlinkNamed', {name})}
              onPress={handleUnlink}
            />
          }
        />
        {users.map(user => {
          const title = user.displayName ?? user.email ?? '';
          return (
            <ListRow
              key={user.id}
              leading={
                <View style={styles.badge}>
                  <InitialsBadge name={title} size={36} />
                </View>
              }
              title={title}
              subtitle={user.displayName ? (user.email ?? '') : t('partners.notJoined')}
              trailing={
                user.isAdmin && (
                  <View>
                    <StatusTag label={t('partners.admin')} />
                  </View>
                )
              }
            />
          );
        })}
        {!users.some(user => user.displayName) && (
          <SettingsRow
            icon={Send}
            label={t('partners.inviteAgain')}
            onPress={() => setIsInviting(true)}
          />
        )}
      </Card>
      <EditSheet
        isOpen={isInviting}
        title={t('partners.inviteAgain')}
        label={t('partners.email')}
        initialText={users[0]?.email}
        keep={{id: ['inviteCentreAgain', id], about: name}}
        schema={inviteCentreInput.shape.email}
        field={{kind: 'email'}}
        saveLabel={t('partners.sendInvite')}
        onSave={handleInvite}
        onClose={() => setIsInviting(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({badge: {width: sizes.control, alignItems: 'center'}});

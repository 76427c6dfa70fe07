import {useState} from 'react';
import {StyleSheet} from 'react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type {DeskCode} from '../../../contract/schemas/members';
import {memberRequests} from '../../features/api/members/memberRequests';
import {usePatientAccessQuery} from '../../features/api/members/membersApi';
import {useRequest} from '../../features/cache/useRequest';
import {useRecordSource} from '../../features/cache/useSource';
import {formatPhone} from '../../features/localisation/formatPhone';
import {useFormats} from '../../features/localisation/useFormats';
import {useConfirmedAction} from '../../features/toasts/useConfirmedAction';
import {useToaster} from '../../features/toasts/useToaster';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {Card} from '../../shared/ui/Card';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {SkeletonRows} from '../../shared/ui/lists/SkeletonRows';
import {CodeDialog} from '../../shared/ui/modals/CodeDialog';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useKeptSheet} from '../forms/useReopen';
import {InviteRow} from './InviteRow';
import {InviteSheet} from './InviteSheet';

/** Who can open this record in the patient's app, with buttons to grant access. */
export const PatientAccessCard = ({patientId}: {patientId: string}) => {
  const {t} = useTranslation(['accounts', 'admin']);
  const formats = useFormats();
  const toaster = useToaster();
  const confirmAndRun = useConfirmedAction();
  const source = useRecordSource(usePatientAccessQuery({id: patientId}));
  const issueCode = useRequest(memberRequests.issueDeskCode);
  const unlink = useRequest(memberRequests.unlinkSignIn);
  const [deskCode, setDeskCode] = useState<DeskCode>();
  const [isInviting, setIsInviting] = useKeptSheet(['invite', patientId]);

  const handleUnlink = (id: string, who: string) =>
    confirmAndRun({
      title: t('access.unlinkWho', {who}),
      text: t('access.unlinkText'),
      confirmLabel: t('access.unlink'),
      isDanger: true,
      action: () => unlink({id: patientId, memberId: id}),
    });

  if (!source.data) {
    return (
      <Card>
        <NotLoaded source={source} skeleton={<SkeletonRows count={2} />} />
      </Card>
    );
  }
  const {links, invites, hasPhone} = source.data;
  return (
    <>
      <Card variant="rows">
        <SettingsRow
          label={t('access.title')}
          value={t('access.linked', {count: links.length})}
          detail={t(hasPhone ? 'access.byPhone' : 'access.noPhone')}
        />
        {links.map(({id, email, phone, createdAt}) => {
          const who = email ?? (formatPhone(phone) || t('access.formerPhone'));
          return (
            <ListRow
              key={id}
              icon={email ? Mail : Smartphone}
              iconTone="success"
              title={who}
              subtitle={t('access.since', {date: formats.date(createdAt)})}
              actions={
                <Button
                  variant="link"
                  label={t('access.unlink')}
                  accessibilityLabel={t('access.unlinkWho', {who})}
                  onPress={() => handleUnlink(id, who)}
                />
              }
            />
          );
        })}
        {invites.map(invite => (
          <InviteRow key={invite.id} invite={invite} />
        ))}
        <ButtonRow style={styles.buttons}>
          <Button
            variant="tint"
            isCompact
            icon={KeyRound}
            label={t('access.code')}
            onPress={() => issueCode({id: patientId}).then(setDeskCode, toaster.problem)}
          />
          <Button
            variant="tint"
            isCompact
            icon={Mail}
            label={t('admin:invites.title')}
            onPress={() => setIsInviting(true)}
          />
        </ButtonRow>
      </Card>
      {isInviting && <InviteSheet patientId={patientId} onClose={() => setIsInviting(false)} />}
      {deskCode && (
        <CodeDialog
          title={t('link.code')}
          text={t('access.codeText', {when: formats.dateTime(deskCode.expiresAt)})}
          code={deskCode.code}
          onClose={() => setDeskCode(undefined)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  buttons: {padding: space.gutter},
});

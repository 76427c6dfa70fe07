import {useState} from 'react';
import {View} from 'react-native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';

import {needsPasswordToSwitch} from '../../../contract/rules/needsPasswordToSwitch';
import type {Member} from '../../../contract/schemas/accounts';
import type {BothStepsInput} from '../../../contract/schemas/twoStep';
import {accountRequests} from '../../features/api/accounts/accountRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useSession, useSessionControl} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AddRecordSheet} from './AddRecordSheet';
import {ConfirmPasswordSheet} from './ConfirmPasswordSheet';

type MemberSwitcherSheetProps = {isOpen?: boolean; onClose: () => void};

const OpenSwitcher = ({onClose}: MemberSwitcherSheetProps) => {
  const {t} = useTranslation(['accounts', 'common']);
  const toaster = useToaster();
  const {member: current, memberships} = useSession();
  const {replaceSession} = useSessionControl();
  const switchMember = useRequest(accountRequests.switchMember);
  const [needingPassword, setNeedingPassword] = useState<Member>();
  const [chosenId, setChosenId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);

  const switchTo = (memberId: string, proof?: BothStepsInput) =>
    replaceSession(async () => {
      const session = await switchMember({memberId, ...proof});
      onClose();
      return session;
    });

  const handleChoose = async (member: Member) => {
    if (member.id === current?.id) {
      onClose();
    } else if (needsPasswordToSwitch(current?.role, member.role)) {
      setNeedingPassword(member);
    } else if (!chosenId) {
      setChosenId(member.id);
      await switchTo(member.id).catch(toaster.problem);
      setChosenId(undefined);
    }
  };

  if (isAdding) {
    return <AddRecordSheet onClose={onClose} />;
  }
  if (needingPassword) {
    return (
      <ConfirmPasswordSheet
        title={t('switcher.open', {place: needingPassword.placeName})}
        onSubmit={proof => switchTo(needingPassword.id, proof)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('switcher.title')}
      onClose={onClose}
      footer={
        current && (
          <Button
            variant="tint"
            icon={UserRoundPlus}
            label={t('switcher.add')}
            onPress={() => setIsAdding(true)}
          />
        )
      }>
      <View>
        {memberships.map(member => (
          <ListRow
            key={member.id}
            leading={<InitialsBadge name={member.displayName} />}
            title={member.displayName}
            subtitle={`${t(`common:roles.${member.role}`)} · ${member.placeName}`}
            note={member.id === current?.id ? t('switcher.current') : undefined}
            isSelected={member.id === (chosenId ?? current?.id)}
            onPress={() => handleChoose(member)}
          />
        ))}
      </View>
    </Sheet>
  );
};

/** Moves between a user's clinics and family members, and links another record. */
export const MemberSwitcherSheet = ({isOpen = true, onClose}: MemberSwitcherSheetProps) =>
  isOpen && <OpenSwitcher onClose={onClose} />;

import {useState} from 'react';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import type {Colleague} from '../../../contract/schemas/members';
import {memberRequests} from '../../features/api/members/memberRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useFormats} from '../../features/localisation/useFormats';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';

const CHANGES = {
  promote: {icon: ShieldCheck, change: {isAdmin: true}},
  demote: {icon: ShieldOff, change: {isAdmin: false}},
  deactivate: {icon: UserRoundX, change: {isActive: false}},
  reactivate: {icon: UserRoundCheck, change: {isActive: true}},
};

type Change = keyof typeof CHANGES;

export const ColleagueRow = ({colleague}: {colleague: Colleague}) => {
  const {
    id,
    displayName: name,
    email,
    role,
    isAdmin,
    isActive,
    hasTwoStep,
    lastSignedInAt,
  } = colleague;
  const {t} = useTranslation(['admin', 'common']);
  const formats = useFormats();
  const toaster = useToaster();
  const confirm = useConfirm();
  const changeAccess = useRequest(memberRequests.changeAccess);
  const resetTwoStep = useRequest(memberRequests.resetTwoStep);
  const mayReset = useMember()?.id !== id && isActive && hasTwoStep;
  const [isOpen, setIsOpen] = useState(false);
  const offered: Change[] = isActive
    ? [isAdmin ? 'demote' : 'promote', 'deactivate']
    : ['reactivate'];

  const confirmDeactivation = () =>
    confirm({
      title: t('members.deactivateWho', {name}),
      text: t(role === 'doctor' ? 'members.deactivateDoctorText' : 'members.deactivateText'),
      confirmLabel: t('members.deactivate'),
      isDanger: true,
    });

  const confirmReset = () =>
    confirm({
      title: t('members.resetTwoStepWho', {name}),
      text: t('members.resetTwoStepText'),
      confirmLabel: t('members.reset'),
      isDanger: true,
    });

  const report = (request: Promise<unknown>) =>
    request.then(() => toaster.success(t('common:states.saved')), toaster.problem);

  const handleSelect = async (chosen: Change | 'resetTwoStep') => {
    if (chosen === 'resetTwoStep') {
      if (await confirmReset()) {
        await report(resetTwoStep({id}));
      }
    } else if (chosen !== 'deactivate' || (await confirmDeactivation())) {
      await report(changeAccess({id, ...CHANGES[chosen].change}));
    }
  };

  return (
    <>
      <ListRow
        hasChevron
        leading={<InitialsBadge name={name} />}
        title={name}
        subtitle={`${t(`common:roles.${role}`)} · ${email}`}
        note={hasTwoStep ? t('members.hasTwoStep') : undefined}
        trailing={
          isAdmin && <StatusTag tone={isActive ? 'accent' : 'neutral'} label={t('members.admin')} />
        }
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={name}
        subtitle={
          lastSignedInAt
            ? t('members.lastSignedIn', {when: formats.dateTime(lastSignedInAt)})
            : undefined
        }
        options={[
          ...(mayReset
            ? [{value: 'resetTwoStep' as const, label: t('members.resetTwoStep'), icon: KeyRound}]
            : []),
          ...offered.map(value => ({
            value,
            label: t(`members.${value}`),
            icon: CHANGES[value].icon,
            isDanger: value === 'deactivate',
          })),
        ]}
        onSelect={handleSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

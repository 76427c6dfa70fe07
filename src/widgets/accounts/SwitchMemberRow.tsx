import {useState} from 'react';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {MemberSwitcherSheet} from './MemberSwitcherSheet';

export const SwitchMemberRow = () => {
  const {t} = useTranslation('accounts');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={ArrowLeftRight}
        label={t('switcher.title')}
        onPress={() => setIsOpen(true)}
      />
      <MemberSwitcherSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
};

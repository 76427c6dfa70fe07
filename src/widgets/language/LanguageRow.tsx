import Languages from 'lucide-react-native/icons/languages';
import {useState} from 'react';

import {LANGUAGE_NAMES} from '../../features/localisation/languages';
import {useLanguage} from '../../features/localisation/useLanguage';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {LanguageSheet} from './LanguageSheet';

export const LanguageRow = () => {
  const label = useTranslation().t('language.title');
  const name = LANGUAGE_NAMES[useLanguage()];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow icon={Languages} label={label} value={name} onPress={() => setIsOpen(true)} />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

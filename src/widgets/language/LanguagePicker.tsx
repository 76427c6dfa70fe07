import {useState} from 'react';
import Languages from 'lucide-react-native/icons/languages';
import {useTranslation} from 'react-i18next';

import {LANGUAGES} from '../../features/localisation/languages';
import {useLanguage} from '../../features/localisation/useLanguage';
import {Button} from '../../shared/ui/Button';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {LanguageSheet} from './LanguageSheet';

/** A row for a settings card, or a small button for screens seen before sign-in. */
export const LanguagePicker = ({variant = 'row'}: {variant?: 'row' | 'link' | 'white'}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const {label} = LANGUAGES.find(({value}) => value === language) ?? LANGUAGES[0];
  const handleOpen = () => setIsOpen(true);

  return (
    <>
      {variant === 'row' ? (
        <SettingsRow
          icon={Languages}
          label={t('language.title')}
          value={label}
          onPress={handleOpen}
        />
      ) : (
        <Button
          variant={variant}
          isCompact
          icon={Languages}
          label={label}
          accessibilityLabel={`${t('language.title')}: ${label}`}
          onPress={handleOpen}
        />
      )}
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

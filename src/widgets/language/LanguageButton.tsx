import {type ReactNode, useState} from 'react';
import Languages from 'lucide-react-native/icons/languages';

import {LANGUAGE_NAMES} from '../../features/localisation/languages';
import {useLanguage} from '../../features/localisation/useLanguage';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';

export const LanguageButton = ({variant}: {variant: 'link' | 'white'}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const toaster = useToaster();
  const [sheet, setSheet] = useState<ReactNode>();
  const label = LANGUAGE_NAMES[language];

  // Loaded on demand, to keep sheets and gestures out of the first download.
  const handleOpen = () =>
    import('./LanguageSheet').then(
      ({LanguageSheet}) => setSheet(<LanguageSheet onClose={() => setSheet(null)} />),
      () => toaster.error(t('states.noConnection')),
    );

  return (
    <>
      <Button
        variant={variant}
        isCompact
        icon={Languages}
        label={label}
        accessibilityLabel={`${t('language.title')}: ${label}`}
        onPress={handleOpen}
      />
      {sheet}
    </>
  );
};

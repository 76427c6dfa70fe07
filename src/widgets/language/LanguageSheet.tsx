import {chooseLanguage, LANGUAGE_OPTIONS} from '../../features/localisation/languages';
import {useLanguage} from '../../features/localisation/useLanguage';
import {useToaster} from '../../features/toasts/useToaster';
import {useDevice} from '../../shared/device/useDevice';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {useTranslation} from '../../shared/ui/useTranslation';

export const LanguageSheet = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation();
  const device = useDevice();
  const language = useLanguage();
  const toaster = useToaster();

  return (
    <OptionSheet
      title={t('language.title')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onClose={onClose}
      onSelect={chosen =>
        chooseLanguage(device, chosen).catch(() => toaster.error(t('language.notSaved')))
      }
    />
  );
};

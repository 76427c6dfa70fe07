import Languages from 'lucide-react-native/icons/languages';
import {useState} from 'react';

import {chooseLanguage, LANGUAGE_OPTIONS} from '../../features/localisation/languages';
import {useLanguage} from '../../features/localisation/useLanguage';
import type {BasicDevice} from '../../shared/device/device';
import {Button} from '../../shared/ui/Button';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

/** One tap to each other language, named in its own script. */
export const OtherLanguages = ({device}: {device: BasicDevice}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <>
      {LANGUAGE_OPTIONS.filter(({value}) => value !== language).map(({value, label}, index) => (
        <Button
          key={index}
          variant="link"
          icon={Languages}
          label={label}
          onPress={() =>
            chooseLanguage(device, value).then(
              () => setHasFailed(false),
              () => setHasFailed(true),
            )
          }
        />
      ))}
      {hasFailed && (
        <Text role="alert" variant="small" tone="warning" isCentred>
          {t('language.notSaved')}
        </Text>
      )}
    </>
  );
};

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../IconButton';
import {PillInput, type PillInputProps} from './PillInput';

type SearchFieldProps = PillInputProps & {value: string; onChangeText: (text: string) => void};

export const SearchField = (input: SearchFieldProps) => {
  const {t} = useTranslation();

  return (
    <PillInput
      role="searchbox"
      icon={Search}
      placeholder={input.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        input.value !== '' && (
          <IconButton icon={X} label={t('actions.clear')} onPress={() => input.onChangeText('')} />
        )
      }
      {...input}
    />
  );
};

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';

import {IconButton} from '../IconButton';
import {useTranslation} from '../useTranslation';
import {PillInput, type PillInputProps} from './PillInput';

type SearchFieldProps = PillInputProps & {value: string; onChangeText: (text: string) => void};

const ClearButton = memo(({onChangeText}: Pick<SearchFieldProps, 'onChangeText'>) => {
  const {t} = useTranslation();
  return <IconButton icon={X} label={t('actions.clear')} onPress={() => onChangeText('')} />;
});

export const SearchField = (input: SearchFieldProps) => (
  <PillInput
    role="searchbox"
    icon={Search}
    placeholder={input.label}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    trailing={input.value !== '' && <ClearButton onChangeText={input.onChangeText} />}
    {...input}
  />
);

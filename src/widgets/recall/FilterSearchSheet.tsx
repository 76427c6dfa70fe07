import {useState} from 'react';
import Search from 'lucide-react-native/icons/search';
import {StyleSheet, View} from 'react-native';

import {MAX_RECALL_TEXT} from '../../../contract/schemas/recall';
import {space} from '../../shared/theme/metrics';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {DataList} from '../../shared/ui/lists/DataList';
import {Sheet} from '../../shared/ui/modals/Sheet';
import type {Option} from '../../shared/ui/option';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {useTranslation} from '../../shared/ui/useTranslation';

type FilterSearchSheetProps = {
  filter: 'condition' | 'medicine';
  suggest: (typed: string) => Option<string>[];
  onPick: (text: string) => void;
  onClose: () => void;
};

/** Offers the listed names first, and then whatever was typed. Enter takes the first row. */
export const FilterSearchSheet = ({filter, suggest, onPick, onClose}: FilterSearchSheetProps) => {
  const {t} = useTranslation('recall');
  const [text, setText] = useState('');
  const typed = text.trim();
  const listed = suggest(typed);
  const isListed = listed.some(({value, label}) =>
    [value, label].some(name => name.toLowerCase() === typed.toLowerCase()),
  );
  const items =
    typed && !isListed ? [...listed, {value: typed, label: t('searchFor', {text: typed})}] : listed;

  return (
    <Sheet title={t(`filters.${filter}`)} onClose={onClose} hasList>
      <View style={styles.body}>
        <Gutter>
          <SearchField
            label={t(`search.${filter}`)}
            value={text}
            maxLength={MAX_RECALL_TEXT}
            autoComplete="off"
            autoFocus
            onChangeText={setText}
            onSubmitEditing={() => typed && items[0] && onPick(items[0].value)}
          />
        </Gutter>
        <DataList<Option<string>>
          source={{items, isLoading: false, isOffline: false, refresh: () => {}}}
          canRefresh={false}
          keyOf={({value}) => value}
          renderRow={({value, label, detail}) => (
            <ListRow title={label} subtitle={detail} onPress={() => onPick(value)} />
          )}
          empty={{icon: Search, text: t(`searchHelp.${filter}`)}}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({body: {flex: 1, gap: space.gutter}});

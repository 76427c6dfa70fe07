import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Globe from 'lucide-react-native/icons/globe';

import {space} from '../../shared/theme/metrics';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {DataList} from '../../shared/ui/lists/DataList';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {type Region, listRegions} from './regions';

type RegionSheetProps = {onSelect: (region: Region) => void; onClose: () => void};

const LOADED = {isLoading: false, isOffline: false, refresh: () => {}};

export const RegionSheet = ({onSelect, onClose}: RegionSheetProps) => {
  const {t} = useTranslation('admin');
  const [regions] = useState(listRegions);
  const [query, setQuery] = useState('');
  const search = query.trim().toLowerCase();
  const isNamed = ({title}: {title: string}) => Number(title.toLowerCase().startsWith(search));
  const items = regions
    .filter(({title, subtitle}) => `${title} ${subtitle}`.toLowerCase().includes(search))
    .sort((a, b) => isNamed(b) - isNamed(a));
  return (
    <Sheet title={t('region.title')} subtitle={t('region.text')} hasList onClose={onClose}>
      <SearchField
        autoFocus
        label={t('region.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <DataList
        canRefresh={false}
        source={{...LOADED, items}}
        keyOf={({country, timezone}) => country + timezone}
        empty={{icon: Globe, text: t('region.none')}}
        renderRow={({title, subtitle, ...region}) => (
          <ListRow
            title={title}
            subtitle={subtitle}
            onPress={() => {
              onClose();
              onSelect(region);
            }}
          />
        )}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({search: {marginHorizontal: space.gutter}});

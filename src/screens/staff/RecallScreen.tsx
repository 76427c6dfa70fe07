import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {RecallFilters} from '../../../contract/schemas/recall';
import {space} from '../../shared/theme/metrics';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {RecallFilterBar} from '../../widgets/recall/RecallFilterBar';
import {RecallList} from '../../widgets/recall/RecallList';
import {RecallStart} from '../../widgets/recall/RecallStart';

export const RecallScreen = () => {
  const {t} = useTranslation('recall');
  // Not in the address, which would leave conditions in a shared computer's history.
  const [filters, setFilters] = useState<RecallFilters>({});

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <View style={styles.body}>
        <RecallFilterBar value={filters} onChange={setFilters} />
        {Object.keys(filters).length > 0 ? (
          <RecallList filters={filters} onClear={() => setFilters({})} />
        ) : (
          <RecallStart onChoose={setFilters} />
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({body: {flex: 1, gap: space.md}});

import type {LucideIcon} from 'lucide-react-native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Clock from 'lucide-react-native/icons/clock';
import Droplet from 'lucide-react-native/icons/droplet';
import Baby from 'lucide-react-native/icons/baby';
import Pill from 'lucide-react-native/icons/pill';
import {ScrollView, StyleSheet} from 'react-native';

import type {RecallFilters} from '../../../contract/schemas/recall';
import {useRecentLists} from '../../features/api/recall/useRecentLists';
import {space} from '../../shared/theme/metrics';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useFilterNames} from './useFilterNames';

const COMMON_LISTS: [RecallFilters, LucideIcon][] = [
  [{refill: 'overdue'}, Pill],
  [{condition: 'Diabetes', notSeenMonths: 3}, Droplet],
  [{condition: 'Hypertension', notSeenMonths: 3}, HeartPulse],
  [{condition: 'Pregnancy', notSeenMonths: 1}, Baby],
];

/** Shown until a filter is chosen. */
export const RecallStart = ({onChoose}: {onChoose: (filters: RecallFilters) => void}) => {
  const {t} = useTranslation('recall');
  const {namesOf} = useFilterNames();
  const recent = useRecentLists();

  const renderRow = (filters: RecallFilters, icon: LucideIcon) => {
    const [title = '', ...others] = Object.values(namesOf(filters)).filter(Boolean);
    return (
      <ListRow
        key={JSON.stringify(filters)}
        icon={icon}
        title={title}
        subtitle={others.length === 0 && filters.refill ? t('refillHelp') : others}
        hasChevron
        onPress={() => onChoose(filters)}
      />
    );
  };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {recent.length > 0 && (
        <GroupedCard caption={t('recent')}>
          {recent.map(each => renderRow(each, Clock))}
        </GroupedCard>
      )}
      <GroupedCard caption={t('common')}>
        {COMMON_LISTS.map(each => renderRow(...each))}
      </GroupedCard>
    </ScrollView>
  );
};

const styles = StyleSheet.create({content: {gap: space.md, paddingBottom: space.md}});

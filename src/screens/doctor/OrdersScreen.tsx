import {useState} from 'react';
import FileCheck from 'lucide-react-native/icons/file-check';
import {StyleSheet, View} from 'react-native';

import {ORDER_STATUSES} from '../../../contract/schemas/orders';
import {useOrders} from '../../features/api/orders/useOrders';
import {useDebounced} from '../../features/clock/useDebounced';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {EmptyState} from '../../shared/ui/EmptyState';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {DataList} from '../../shared/ui/lists/DataList';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {KeyboardScrollView} from '../../shared/ui/screen/KeyboardScrollView';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {CENTRE_ICONS} from '../../widgets/centres/centreIcons';
import {NoticeBell} from '../../widgets/notices/NoticeBell';
import {OrderRow} from '../../widgets/orders/OrderRow';
import {UnseenResults} from '../../widgets/reports/UnseenResults';

const FILTERS = ['all', ...ORDER_STATUSES] as const;

export const OrdersScreen = () => {
  const {t} = useTranslation(['centres', 'common']);
  const when = useTimeFormats();
  const {hasTwoPanes} = useLayout();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [text, setText] = useState('');
  const q = useDebounced(text.trim()) || undefined;
  const status = filter === 'all' ? undefined : filter;
  const source = useOrders({status, q});

  return (
    <Screen title={t('common:tabs.orders')} actions={<NoticeBell />} width="full">
      <View style={styles.panes}>
        {hasTwoPanes && (
          <View style={styles.results}>
            <KeyboardScrollView>
              <UnseenResults
                whenNone={
                  <EmptyState
                    icon={FileCheck}
                    title={t('results.allSeen')}
                    text={t('results.allSeenHelp')}
                  />
                }
              />
            </KeyboardScrollView>
          </View>
        )}
        <DataList
          source={source}
          header={
            <>
              {!hasTwoPanes && <UnseenResults />}
              <Gutter>
                <SearchField label={t('search.label')} value={text} onChangeText={setText} />
                <ChoiceChips
                  isCompact
                  isSingleLine
                  label={t('orders.filter')}
                  options={FILTERS.map(value => ({value, label: t(`statuses.${value}`)}))}
                  value={filter}
                  onChange={setFilter}
                />
              </Gutter>
            </>
          }
          keyOf={order => order.id}
          captionOf={order => when.day(order.createdAt)}
          renderRow={order => (
            <OrderRow namesPatient order={order} note={when.time(order.createdAt)} />
          )}
          empty={{
            icon: CENTRE_ICONS.lab,
            title: t(q || status ? 'search.noMatch' : 'orders.empty'),
            text: t(q || status ? 'orders.noMatchHelp' : 'orders.emptyHelp'),
          }}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', gap: space.xl},
  results: {flex: 1},
});

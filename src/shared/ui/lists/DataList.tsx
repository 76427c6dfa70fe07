import type {ReactNode} from 'react';
import {FlatList, type ListRenderItemInfo, StyleSheet, View} from 'react-native';

import {sizes, space} from '../../theme/metrics';
import {type Caption, joinCaption} from '../CaptionStrip';
import {EmptyState, type EmptyStateProps} from '../EmptyState';
import {CardSegment} from './CardSegment';
import type {ListSource} from './listSource';
import {NotLoaded} from './NotLoaded';
import {SkeletonRows} from './SkeletonRows';
import {StaleBanner} from './StaleBanner';
import {useRefreshControl} from './useRefreshControl';

/** About a screenful. */
const ITEMS_AT_ONCE = {rows: 8, cards: 2};

type DataListProps<Item> = {
  source: ListSource<Item>;
  keyOf: (item: Item, index: number) => string;
  renderRow: (item: Item, index: number) => ReactNode;
  empty: EmptyStateProps;
  /** `rows` joins the items into one white card; `cards` spaces items that draw their own. */
  layout?: 'rows' | 'cards';
  /** How many items fill the first frame, where that is fewer than usual. */
  firstCount?: number;
  /** Neighbouring rows with the same caption form one grouped card. */
  captionOf?: (item: Item) => Caption;
  /** These scroll with the list, in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  /** What to say offline when the device holds none of this list. */
  notSavedText?: string;
  /** Turn it off for a list that has nothing to fetch. */
  canRefresh?: boolean;
};

export const DataList = <Item,>({
  source,
  keyOf,
  renderRow,
  empty,
  layout = 'rows',
  firstCount = ITEMS_AT_ONCE[layout],
  captionOf,
  header,
  footer,
  notSavedText,
  canRefresh = true,
}: DataListProps<Item>) => {
  const {items, loadMore, isLoadingMore} = source;
  const refreshControl = useRefreshControl(source.refresh, canRefresh);

  const captionAt = (index: number) => {
    const item = items?.[index];
    return item === undefined ? undefined : joinCaption(captionOf?.(item) ?? '');
  };

  const renderItem = ({item, index}: ListRenderItemInfo<Item>) => {
    if (layout === 'cards') {
      return <View style={styles.block}>{renderRow(item, index)}</View>;
    }
    const caption = captionAt(index);
    return (
      <CardSegment
        caption={caption}
        isFirst={captionAt(index - 1) !== caption}
        isLast={captionAt(index + 1) !== caption}>
        {renderRow(item, index)}
      </CardSegment>
    );
  };

  return (
    <View style={styles.frame}>
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        initialNumToRender={firstCount}
        maxToRenderPerBatch={ITEMS_AT_ONCE[layout]}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={items?.length && !isLoadingMore ? () => loadMore?.() : undefined}
        onEndReachedThreshold={1}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {!!header && <View style={styles.block}>{header}</View>}
            {items && <StaleBanner source={source} style={styles.block} />}
          </>
        }
        ListEmptyComponent={
          items ? (
            <EmptyState {...empty} />
          ) : (
            <NotLoaded source={source} notSavedText={notSavedText} />
          )
        }
        ListFooterComponent={
          <>
            {isLoadingMore && <SkeletonRows count={1} />}
            {!!footer && <View style={styles.block}>{footer}</View>}
          </>
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1},
  // The last row has to scroll clear of a floating button.
  content: {flexGrow: 1, paddingBottom: sizes.control + space.sm},
  block: {gap: space.md, marginBottom: space.md},
});

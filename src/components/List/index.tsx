import {FlashList} from '@shopify/flash-list';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from 'theme';

const FIRST_ROWS = 100;

interface Props<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Rows of different kinds are not recycled into each other. */
  kindOf?(item: Item): string;
  header?: ReactElement;
  empty?: ReactElement;
}

const Gap = () => <View style={styles.gap} />;

/** A virtualised list. FlashList lays out every row it is given, so it gets more as the end nears. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  kindOf,
  header,
  empty,
}: Props<Item>) {
  const [limit, setLimit] = useState(FIRST_ROWS);
  const data = useMemo(() => items.slice(0, limit), [items, limit]);
  return (
    <FlashList
      data={data}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({item}) => renderItem(item)}
      onEndReached={() => limit < items.length && setLimit(limit * 4)}
      onEndReachedThreshold={3}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      // Otherwise a new match would land above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.sm},
  header: {marginBottom: spacing.xs},
  gap: {height: 6},
});

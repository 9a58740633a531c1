import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import {useScrollToTop} from 'components/ScrollArea/useScrollToTop';
import {spacing} from 'theme';
import {Cell, RowCountContext} from './Cell';
import {useDrawDistance} from './useDrawDistance';

const FIRST_ROWS = 100;
// A screenful in one pass, where FlashList would measure after every two rows.
const FIRST_PASS = {initialDrawBatchSize: 12};

interface Props<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  /** What the list is of, such as its filter. A new one starts at the top. */
  subject?: unknown;
  /** Rows of different kinds are not recycled into each other. */
  kindOf?(item: Item): string;
  header?: ReactElement;
  empty?: ReactElement;
}

/** A virtualised list. FlashList lays out every row it is given, so it gets more as the end nears. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  subject,
  kindOf,
  header,
  empty,
}: Props<Item>) {
  const [limit, setLimit] = useState(FIRST_ROWS);
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    subject,
  );
  const data = useMemo(() => items.slice(0, limit), [items, limit]);
  const renderRow = useCallback(
    ({item, index}: ListRenderItemInfo<Item>) => renderItem(item, index),
    [renderItem],
  );
  const {drawDistance, onLoad} = useDrawDistance();
  const rowCount = useRef(0);
  useLayoutEffect(() => {
    rowCount.current = data.length;
  });
  return (
    <RowCountContext value={rowCount}>
      <FlashList
        CellRendererComponent={Cell}
        ref={list}
        data={data}
        overrideProps={FIRST_PASS}
        drawDistance={drawDistance}
        onLoad={onLoad}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderRow}
        onEndReached={() => limit < items.length && setLimit(limit * 4)}
        onEndReachedThreshold={3}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={empty}
        // Otherwise a new match would land above the viewport.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </RowCountContext>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.sm},
  header: {marginBottom: spacing.xs},
});

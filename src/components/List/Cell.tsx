import {createContext, use} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

export const RowCountContext = createContext({current: 0});

/** A layout event can arrive after a filter has removed its row, and FlashList would throw. */
export function Cell({
  index,
  onLayout,
  style,
  ...props
}: ViewProps & {index: number}) {
  const rowCount = use(RowCountContext);
  return (
    <View
      {...props}
      style={[style, styles.cell]}
      onLayout={event => index < rowCount.current && onLayout?.(event)}
    />
  );
}

const styles = StyleSheet.create({cell: {paddingBottom: 6}});

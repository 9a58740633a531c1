import {createContext, use} from 'react';
import {View, type ViewProps} from 'react-native';

export const RowCountContext = createContext({current: 0});

/** A layout event can arrive after a filter has removed its row, and FlashList would throw. */
export function Cell({index, onLayout, ...props}: ViewProps & {index: number}) {
  const rowCount = use(RowCountContext);
  return (
    <View
      {...props}
      onLayout={event => index < rowCount.current && onLayout?.(event)}
    />
  );
}

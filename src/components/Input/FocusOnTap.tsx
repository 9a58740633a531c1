import {Pressable, StyleSheet} from 'react-native';
import {MIN_TARGET} from 'theme';
import type {FocusOnTapProps} from './props';

/**
 * Takes a numeral's touches until it has the focus. Android's centred input
 * would keep a drag from the page, and iOS selects the text only on a focus
 * that JavaScript gives.
 */
export function FocusOnTap({
  isFocused,
  onTap,
  inputStyle,
  children,
}: FocusOnTapProps) {
  const {flex, flexGrow, width} = StyleSheet.flatten(inputStyle) ?? {};
  return (
    <Pressable
      accessible={false}
      pointerEvents={isFocused ? 'auto' : 'box-only'}
      style={[styles.row, {flex, flexGrow, width}]}
      onPress={onTap}>
      {children({flex: 1, width: 0})}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', minWidth: MIN_TARGET},
});

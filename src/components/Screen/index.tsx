import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TitleBar, type TitleBarProps} from 'components/TitleBar';
import {colors, spacing} from 'theme';

interface Props extends TitleBarProps {
  /** A row of buttons that stays in reach below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({footer, children, ...titleBar}: Props) {
  return (
    <View style={styles.screen}>
      <TitleBar {...titleBar} />
      {children}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.screen},
  footer: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});

import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from 'theme';
import {RevealContext, useReveal} from './useReveal';
import {useScrollToTop} from './useScrollToTop';

interface Props {
  failedSaves?: number;
  /** Lets a keyboard scroll content that has no control of its own. */
  isReadOnly?: boolean;
  children: ReactNode;
}

export function ScrollArea({failedSaves = 0, isReadOnly, children}: Props) {
  const {scrollRef, contentRef, controls} = useReveal(failedSaves);
  useScrollToTop(() => scrollRef.current?.scrollTo({y: 0}));
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={isReadOnly ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={controls.onScroll}
      onLayout={controls.onLayout}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealContext value={controls}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xs, padding: spacing.sm},
});

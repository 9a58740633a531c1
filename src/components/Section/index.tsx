import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {spacing} from 'theme';
import {layout} from 'theme/layout';

interface Props {
  title: string;
  /** A lesser control opposite the title. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({title, aside, children}: Props) {
  const heading = (
    <Text face="eyebrow" color="muted">
      {title}
    </Text>
  );
  return (
    <View style={styles.section}>
      {aside ? (
        <View style={styles.withAside}>
          {heading}
          {aside}
        </View>
      ) : (
        heading
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The aside is thumb-sized, and borrows its height from the gaps around it.
  withAside: {...layout.spread, marginTop: -spacing.sm, marginBottom: -6},
  section: {gap: 6, marginTop: spacing.xxs},
});

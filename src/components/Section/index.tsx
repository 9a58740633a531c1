import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {spacing} from 'theme';
import {layout} from 'theme/layout';

interface Props {
  title: string;
  /** A lesser control opposite the title. */
  aside?: ReactNode;
  /** A few words on the title's line. */
  note?: ReactNode;
  children?: ReactNode;
}

export function Section({title, aside, note, children}: Props) {
  const heading = (
    <Text face="eyebrow" color="muted">
      {title}
    </Text>
  );
  return (
    <View style={styles.section}>
      {aside || note ? (
        <View style={aside ? styles.withAside : layout.row}>
          {heading}
          {aside ?? note}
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

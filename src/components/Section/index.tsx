import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {spacing} from 'theme';

interface Props {
  title: string;
  children?: ReactNode;
}

export function Section({title, children}: Props) {
  return (
    <View style={styles.section}>
      <Text face="eyebrow" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 6, marginTop: spacing.xxs},
});

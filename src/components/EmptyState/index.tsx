import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {colors, radii, spacing} from 'theme';
import {layout} from 'theme/layout';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({icon, title, message, children}: Props) {
  return (
    <View style={styles.state}>
      <View style={[layout.centered, styles.disc]}>
        <Icon name={icon} color="redText" size={32} />
      </View>
      <Text role="heading" face="title" style={layout.centeredText}>
        {title}
      </Text>
      <Text color="muted" style={layout.centeredText}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
  disc: {
    alignSelf: 'center',
    width: 64,
    height: 64,
    borderRadius: radii.pill,
    backgroundColor: colors.redWash,
  },
});

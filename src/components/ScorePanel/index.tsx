import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {colors, radii, spacing, type Color} from 'theme';

interface Props {
  player: string;
  outline?: Color;
  /** Makes the panel one spoken item, for a score that is only read. */
  label?: string;
  children: ReactNode;
}

export function ScorePanel({
  player,
  outline = 'track',
  label,
  children,
}: Props) {
  return (
    <View
      accessible={label !== undefined}
      role={label === undefined ? undefined : 'group'}
      aria-label={label}
      style={[styles.panel, {borderColor: colors[outline]}]}>
      <Text face="label" numberOfLines={1} style={styles.player}>
        {player}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingHorizontal: 5,
    paddingVertical: 6,
    borderRadius: radii.lg,
    borderWidth: 1,
    backgroundColor: colors.sunken,
  },
  player: {width: '100%', paddingHorizontal: spacing.xxs, textAlign: 'center'},
});

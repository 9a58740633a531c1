import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {colors, radii, spacing} from 'theme';
import {layout} from 'theme/layout';
import {useTextScale} from 'theme/textScale';
import {typography} from 'theme/typography';

// Room for "100–109".
const LABEL_WIDTH = 52;

export interface Bar {
  label: string;
  value: number;
  valueText: string;
  isGold: boolean;
}

interface Props {
  bars: readonly Bar[];
  description: string;
}

/** Lying bars, so that each has room for its whole label on any screen. */
export function BarChart({bars, description}: Props) {
  const highest = Math.max(1, ...bars.map(bar => bar.value));
  const labelWidth =
    LABEL_WIDTH * Math.min(useTextScale(), typography.gridLabel.maxScale);
  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      {bars.map(({label, value, valueText, isGold}) => (
        <View key={label} style={layout.row}>
          <Text
            face="gridLabel"
            color="muted"
            style={[styles.label, {width: labelWidth}]}>
            {label}
          </Text>
          <View
            style={[
              styles.bar,
              isGold && styles.gold,
              {width: `${(62 * value) / highest}%`},
            ]}
          />
          <Text face="gridLabel">{valueText}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: spacing.xxs},
  label: {textAlign: 'right'},
  bar: {
    minWidth: 2,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.red,
  },
  gold: {backgroundColor: colors.gold},
});

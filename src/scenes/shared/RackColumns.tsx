import {StyleSheet, View, type ViewStyle} from 'react-native';
import {Text} from 'components/Text';
import type {DisciplineRules} from 'core/matches/disciplines';
import {t, type TextKey} from 'i18n';

interface Props {
  rules: DisciplineRules;
  /** The columns after the number, the break-and-run and the run. */
  more: TextKey[];
  style: ViewStyle;
}

/** Headings for the eye; each cell beneath speaks its own name. */
export function RackColumns({rules, more, style}: Props) {
  const columns: TextKey[] = [
    `racks.${rules.rowUnit}`,
    'racks.breakAndRunColumn',
    `racks.${rules.runUnit}Column`,
    ...more,
  ];
  return (
    <View aria-hidden style={style}>
      {columns.map(column => (
        <Text key={column} face="gridLabel" color="muted" style={styles.column}>
          {t(column)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({column: {flex: 1, textAlign: 'center'}});

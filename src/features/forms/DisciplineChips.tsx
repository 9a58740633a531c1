import {ScrollView, StyleSheet, View} from 'react-native';
import {Ball} from 'components/Ball';
import {Chip} from 'components/Chip';
import {DISCIPLINES, RULES, type Discipline} from 'core/matches/disciplines';
import {disciplineName} from 'i18n/describeMatch';
import {spacing} from 'theme';
import {layout} from 'theme/layout';

interface Props {
  /** These, in one sideways line. Without it, all seven are in view. */
  line?: readonly Discipline[];
  chosen: Discipline | null;
  onChoose(discipline: Discipline): void;
}

export function DisciplineChips({line, chosen, onChoose}: Props) {
  const chips = (line ?? DISCIPLINES).map(discipline => (
    <Chip
      key={discipline}
      label={disciplineName(discipline)}
      leading={<Ball number={RULES[discipline].ball} size={line ? 22 : 18} />}
      style={line ? styles.inLine : styles.wrapped}
      isSelected={discipline === chosen}
      onPress={() => onChoose(discipline)}
    />
  ));
  return line ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}>
      {chips}
    </ScrollView>
  ) : (
    <View style={layout.wrap}>{chips}</View>
  );
}

const styles = StyleSheet.create({
  // Runs to the screen's edges, where a cut chip shows that there is more.
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.sm},
  line: {gap: 6, paddingHorizontal: spacing.sm},
  inLine: {flexGrow: 0, paddingHorizontal: spacing.sm},
  // Tight enough for two rows on a phone 360 points wide.
  wrapped: {gap: spacing.xxs, paddingHorizontal: spacing.xxs},
});

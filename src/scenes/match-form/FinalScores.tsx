import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Chip} from 'components/Chip';
import {Text} from 'components/Text';
import type {Result, Score} from 'core/matches/match';
import {t} from 'i18n';
import {resultText, scoreText} from 'i18n/describeMatch';
import {COLUMN_WIDTH, spacing} from 'theme';
import {useTextScale} from 'theme/textScale';

const CHIP_PITCH = 47;
const LABEL_WIDTH = 36;

interface Props {
  result: Result;
  scores: Score[];
  chosen: Score | null;
  onChoose(score: Score): void;
}

/** One chip for each way to win, or to lose, in rows of even length. */
export function FinalScores({result, scores, chosen, onChoose}: Props) {
  const room =
    Math.min(useWindowDimensions().width, COLUMN_WIDTH) -
    2 * spacing.sm -
    LABEL_WIDTH;
  const fitting = Math.floor(
    room / (CHIP_PITCH * Math.max(1, 0.7 * useTextScale())),
  );
  const columns = Math.ceil(scores.length / Math.ceil(scores.length / fitting));
  // Just too wide for one more chip to join the row.
  const flexBasis = room / (columns + 1);
  return (
    <View style={styles.scores}>
      <Text
        aria-hidden
        face="gridLabel"
        color={result === 'win' ? 'green' : 'redText'}
        style={styles.label}>
        {t(`form.${result}Row`)}
      </Text>
      {scores.map(score => (
        <Chip
          key={scoreText(score)}
          label={resultText(result, score)}
          text={scoreText(score)}
          fill={result === 'win' ? 'green' : 'red'}
          isSelected={chosen !== null && scoreText(chosen) === scoreText(score)}
          style={[styles.score, {flexBasis}]}
          onPress={() => onChoose(score)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scores: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 3,
    paddingLeft: LABEL_WIDTH,
  },
  label: {position: 'absolute', top: 15, left: 0},
  score: {paddingHorizontal: 2},
});

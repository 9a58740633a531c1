import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {BALLS} from 'core/scoreboard/snookerTable';
import {t} from 'i18n';
import {colors, glows, radii, snookerBalls} from 'theme';
import {layout} from 'theme/layout';
import {KeyRow} from '../Keys';
import {useBoard} from '../useBoard';

// The red is tapped most, so it takes the room of two.
const LINES = [BALLS.slice(0, 3), BALLS.slice(3)];

export function BallKeys({disabled}: {disabled: boolean}) {
  const {act} = useBoard();
  return LINES.map(line => (
    <KeyRow key={line[0]}>
      {line.map(ball => {
        const amount = BALLS.indexOf(ball) + 1;
        const {fill, ink} = snookerBalls[ball];
        return (
          <View key={ball} style={ball === 'red' ? styles.red : layout.fill}>
            <Touchable
              repeats
              label={t(`snooker.${ball}`)}
              accessibilityHint={t('practice.pointsScore', {count: amount})}
              disabled={disabled}
              style={[styles.ball, {backgroundColor: fill}]}
              onPress={() => act({kind: 'ball', amount})}>
              <Text face="keyLabel" color={ink}>
                {t(`snooker.${ball}`)}
              </Text>
            </Touchable>
            {!disabled && (
              <View aria-hidden style={styles.value}>
                <Text face="key" color={ink}>
                  {amount}
                </Text>
              </View>
            )}
          </View>
        );
      })}
    </KeyRow>
  ));
}

const styles = StyleSheet.create({
  red: {flex: 2},
  ball: {
    ...layout.centered,
    flex: 1,
    paddingTop: 20,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    boxShadow: glows.ball,
  },
  // Over the key, not in it, so that the key's words are its name.
  value: {
    ...StyleSheet.absoluteFill,
    ...layout.centered,
    bottom: 14,
    pointerEvents: 'none',
  },
});

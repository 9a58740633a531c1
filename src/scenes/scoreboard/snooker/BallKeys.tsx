import {BALLS} from 'core/scoreboard/snookerTable';
import {t} from 'i18n';
import {snookerBalls} from 'theme';
import {KeyRow, NumberKey} from '../Keys';
import {styles} from '../styles';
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
          <NumberKey
            repeats
            key={ball}
            label={t(`snooker.${ball}`)}
            accessibilityHint={t('practice.pointsScore', {count: amount})}
            number={amount}
            caption={t(`snooker.${ball}`)}
            ink={ink}
            isWide={ball === 'red'}
            disabled={disabled}
            style={[styles.ball, {backgroundColor: fill}]}
            onPress={() => act({kind: 'ball', amount})}
          />
        );
      })}
    </KeyRow>
  ));
}

import {View} from 'react-native';
import {Text} from 'components/Text';
import {leaderOf} from 'core/matches/sides';
import {snookerTable} from 'core/scoreboard/snookerTable';
import {t} from 'i18n';
import {joinParts} from 'i18n/describeMatch';
import {useEntry} from 'scenes/match-draft/useDraft';
import {layout} from 'theme/layout';
import {Key, KeyRow} from '../Keys';
import {styles} from '../styles';
import {useBoard} from '../useBoard';
import {RedsDialog} from './Dialogs';

/** The lead and the points left, in gold once the one behind needs snookers. */
export function TableState({isOver}: {isOver: boolean}) {
  const {open} = useBoard();
  const {points, reds, left, isRespotted} = useEntry(snookerTable);
  const lead = Math.abs(points.me - points.opponent);
  return (
    <KeyRow>
      <View style={[layout.centered, styles.wide]}>
        <Text
          face="boardLabel"
          color={!isOver && lead > (left ?? lead) ? 'gold' : 'text'}
          style={layout.centeredText}>
          {isOver
            ? t('board.over')
            : joinParts(
                t(`snooker.${leaderOf(points) ?? 'nobody'}Leads`, {lead}),
                isRespotted
                  ? t('snooker.respotted')
                  : left !== null && t('snooker.left', {left}),
              )}
        </Text>
      </View>
      <Key
        label={
          reds === null
            ? t('snooker.setReds')
            : t('snooker.reds', {count: reds})
        }
        accessibilityHint={t('snooker.redsTitle')}
        look="outlined"
        disabled={isOver}
        onPress={() => open(<RedsDialog />)}
      />
    </KeyRow>
  );
}

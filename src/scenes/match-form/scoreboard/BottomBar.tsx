import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {lastTap} from 'core/scoreboard';
import {boardOf} from 'core/scoreboard/board';
import {t} from 'i18n';
import {describeTap} from 'i18n/describeTap';
import {layout} from 'theme/layout';
import {SaveMatchButton} from '../Footer';
import {useEntry, useOpponent} from '../useEntry';
import {styles} from './styles';
import type {BoardActions} from './useScoreboard';

export function BottomBar({actions}: {actions: BoardActions}) {
  const opponent = useOpponent().name;
  const {undone, canSave} = useEntry(entry => {
    const tap = lastTap(entry);
    const board = boardOf(entry);
    return {
      undone: tap && describeTap(tap, board, opponent),
      canSave: board.canSave,
    };
  });
  return (
    <View style={styles.row}>
      <Touchable
        repeats
        label={undone ? `${t('common.undo')} ${undone}` : t('common.undo')}
        disabled={!undone}
        style={styles.undo}
        onPress={actions.onUndo}>
        <Icon name="undo" />
        <View style={layout.shrink}>
          <Text face="boardLabel">{t('common.undo')}</Text>
          {undone && (
            <Text face="gridLabel" color="muted" numberOfLines={1}>
              {undone}
            </Text>
          )}
        </View>
      </Touchable>
      {canSave && <SaveMatchButton style={styles.save} />}
    </View>
  );
}

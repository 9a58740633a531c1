import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {undoableStep} from 'core/draft/reducer';
import {boardOf} from 'core/scoreboard/board';
import {t} from 'i18n';
import {describeAction} from 'i18n/describeAction';
import {SaveMatchButton} from 'scenes/match-draft/SaveMatchButton';
import {useDraft, useEntry, useOpponent} from 'scenes/match-draft/useDraft';
import {layout} from 'theme/layout';
import {KeyRow} from './Keys';
import {styles} from './styles';
import {useBoard} from './useBoard';

function UndoKey() {
  const {undo} = useBoard();
  const opponent = useOpponent().name;
  const {action, ...board} = useDraft(draft => {
    const {rules, index} = boardOf(draft.entry);
    return {action: undoableStep(draft)?.action, rules, index};
  });
  const undone = action && describeAction(action, board, opponent);
  return (
    <Touchable
      repeats
      label={undone ? `${t('common.undo')} ${undone}` : t('common.undo')}
      disabled={!undone}
      style={styles.undo}
      onPress={undo}>
      <Icon name="undo" />
      <View style={layout.shrink}>
        <Text face="boardLabel">{t('common.undo')}</Text>
        {undone && (
          <Text face="keyLabel" color="muted" numberOfLines={1}>
            {undone}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** `children` stand between Undo and Save. */
export function BottomBar({children}: {children?: ReactNode}) {
  const canSave = useEntry(entry => boardOf(entry).canSave);
  return (
    <KeyRow>
      <UndoKey />
      {children}
      {canSave && <SaveMatchButton style={styles.save} face="boardLabel" />}
    </KeyRow>
  );
}

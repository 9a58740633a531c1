import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Screen} from 'components/Screen';
import {readFormat, rulesFor} from 'core/entry/format';
import {keepScreenAwake} from 'data/device/thunks';
import {useAppDispatch} from 'data/hooks';
import {useFormFrame} from 'features/forms/EntryForm/formContext';
import {t} from 'i18n';
import {disciplineName, joinParts, raceText} from 'i18n/describeMatch';
import {useAppNavigation} from 'navigation';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';
import {PoolBoard} from './pool';
import {RefusalNotice} from './RefusalNotice';
import {SnookerBoard} from './snooker';
import {StraightPoolBoard} from './straight-pool';
import {styles} from './styles';
import {BoardContext, useBoardControls} from './useBoard';

const BOARDS = {
  rack: <PoolBoard />,
  frame: <SnookerBoard />,
  inning: <StraightPoolBoard />,
};

/** One screen that never scrolls. Each part subscribes to what it draws. */
export function Scoreboard() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {show} = useOpenDraft();
  const {controls, overlay} = useBoardControls();
  const {discipline, raceTo, rowUnit} = useEntry(entry => ({
    ...readFormat(entry),
    rowUnit: rulesFor(entry).rowUnit,
  }));

  useEffect(() => dispatch(keepScreenAwake()), [dispatch]);

  // Only the form can show why a save was refused.
  const {refusals} = useFormFrame();
  const [refusalsAtStart] = useState(refusals);
  useEffect(() => {
    if (refusals !== refusalsAtStart) {
      show({view: 'form'});
    }
  }, [refusals, refusalsAtStart, show]);

  return (
    <Screen
      isForm
      title={joinParts(
        discipline && disciplineName(discipline),
        raceTo !== null && raceText(discipline, raceTo),
      )}
      onBack={navigation.goBack}
      actions={
        <Chip
          label={t('board.details')}
          face="boardLabel"
          style={styles.details}
          onPress={() => show({view: 'form'})}
        />
      }>
      <BoardContext value={controls}>
        <View style={styles.board}>
          {BOARDS[rowUnit]}
          {!overlay && <RefusalNotice />}
        </View>
        {overlay}
      </BoardContext>
    </Screen>
  );
}

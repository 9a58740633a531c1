import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Screen} from 'components/Screen';
import {validTargets} from 'core/entry/readEntry';
import {t} from 'i18n';
import {disciplineName, joinParts, raceText} from 'i18n/describeMatch';
import {useAppNavigation} from 'navigation';
import {useEntry} from '../useEntry';
import {BottomBar} from './BottomBar';
import {CurrentRack} from './CurrentRack';
import {PointsPad, RunPicker} from './Pickers';
import {Panels} from './Panels';
import {RacksSheet} from './RacksSheet';
import {Strip} from './Strip';
import {styles} from './styles';
import {useScoreboard} from './useScoreboard';

/** One screen that never scrolls. Each part subscribes to what it draws. */
export function Scoreboard() {
  const navigation = useAppNavigation();
  const {overlay, actions} = useScoreboard();
  const {discipline, format, targets} = useEntry(entry => ({
    discipline: entry.discipline,
    format: entry.format,
    targets: validTargets(entry),
  }));
  const title = joinParts(
    discipline && disciplineName(discipline),
    format === 'race' && targets && raceText(discipline, targets.myTarget),
  );
  return (
    <Screen
      isForm
      title={title}
      onBack={navigation.goBack}
      actions={
        <Chip
          label={t('board.details')}
          face="boardLabel"
          style={styles.details}
          onPress={actions.onDetails}
        />
      }>
      <View style={styles.board}>
        <Panels actions={actions} />
        <Strip actions={actions} />
        <CurrentRack actions={actions} />
        <BottomBar actions={actions} />
      </View>
      {overlay === 'racks' && <RacksSheet actions={actions} />}
      {overlay === 'run' && <RunPicker actions={actions} />}
      {(overlay === 'me' || overlay === 'opponent') && (
        <PointsPad side={overlay} actions={actions} />
      )}
    </Screen>
  );
}

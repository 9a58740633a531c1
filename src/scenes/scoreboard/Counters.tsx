import {memo} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {countersOf, type Counter} from 'core/entry/rowEntry';
import {boardOf} from 'core/scoreboard/board';
import {t} from 'i18n';
import {COUNTER_ICONS} from 'scenes/match-draft/RowChoices';
import {useEntry} from 'scenes/match-draft/useDraft';
import {styles} from './styles';
import {useBoard} from './useBoard';

interface Props {
  counter: Counter;
  /** By default, a tap counts one. */
  onPress?(): void;
}

/** The player's safeties or fouls in the row being played. */
export const CounterKey = memo(({counter, onPress}: Props) => {
  const {act} = useBoard();
  const {count, canCount} = useEntry(entry => {
    const {current, canGiveRow} = boardOf(entry);
    return {count: countersOf(current)[counter], canCount: canGiveRow};
  });
  return (
    <CountKey
      repeats={!onPress}
      label={`${t(`board.${counter}`)}: ${count}`}
      caption={t(
        counter === 'foul' ? 'racks.foulColumn' : 'racks.safetyColumn',
      )}
      icon={COUNTER_ICONS[counter]}
      count={String(count)}
      disabled={!canCount}
      onPress={onPress ?? (() => act({kind: 'count', counter, step: 1}))}
    />
  );
});

interface CountKeyProps extends TouchableProps {
  caption: string;
  icon?: IconName;
  count: string;
}

export const CountKey = ({caption, icon, count, ...rest}: CountKeyProps) => (
  <Touchable style={[styles.key, styles.countAbove]} {...rest}>
    <View style={styles.caption}>
      <Text face="keyLabel">{caption}</Text>
      {icon && <Icon name={icon} size={12} />}
    </View>
    <Text face="key">{count}</Text>
  </Touchable>
);

import {useState} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {joinParts} from 'i18n/describeMatch';
import {signed} from 'i18n/numbers';
import {layout} from 'theme/layout';
import {sizeToFit} from 'theme/numerals';
import {styles} from './styles';

const LARGEST_NUMERAL = 230;
// Below this height, the words go beside the score.
const LEAST_UPRIGHT = 150;
const LEAST_FOR_TWO_LINES = 100;
// What the words and edges take from the numeral's room.
const TAKEN = {width: 16, height: 96, besideHeight: 12, besideWidth: 84};

export interface PanelContent {
  value: number;
  /** Beneath the name. */
  caption?: string | false;
  /** In gold, above the foot. */
  alert?: string | false;
  /** Marks whoever is breaking or at the table. */
  pill?: string | false;
  /** Says what a tap does, where there is room. */
  hint?: string | false;
  isDim?: boolean;
  /** What a tap does. */
  action?: {label: string; disabled: boolean; onPress(): void};
}

interface Props extends PanelContent {
  player: string;
  /** Of the longer score, so that both are one size. */
  digits: number;
}

/** One player's score, as large as it can be, to be read from across the table. */
export function Panel({
  player,
  value,
  caption,
  alert,
  pill,
  hint,
  isDim,
  action,
  digits,
}: Props) {
  const [room, setRoom] = useState({width: 140, height: LEAST_UPRIGHT});
  const isUpright = room.height >= LEAST_UPRIGHT;
  const fontSize = Math.floor(
    Math.min(
      LARGEST_NUMERAL,
      (room.height - (isUpright ? TAKEN.height : TAKEN.besideHeight)) / 1.15,
      sizeToFit(
        digits,
        room.width - (isUpright ? TAKEN.width : TAKEN.besideWidth),
      ),
    ),
  );
  const name = joinParts(`${player} ${signed(value)}`, caption, alert);
  const line = isUpright ? styles.line : styles.lineBeside;
  const style = [
    styles.panel,
    !isUpright && styles.beside,
    Boolean(pill) && styles.inPlay,
  ];
  const content = (
    <>
      <Text face="boardLabel" numberOfLines={1} style={[line, styles.player]}>
        {player}
      </Text>
      <Text
        face="hero"
        numberOfLines={1}
        ellipsizeMode="clip"
        color={isDim ? 'muted' : 'text'}
        style={[
          styles.numeral,
          {fontSize, lineHeight: Math.floor(fontSize * 1.15)},
        ]}>
        {signed(value)}
      </Text>
      {Boolean(caption) && (
        <Text
          face="keyLabel"
          color="muted"
          numberOfLines={isUpright || room.height < LEAST_FOR_TWO_LINES ? 1 : 2}
          style={[line, styles.caption]}>
          {caption}
        </Text>
      )}
    </>
  );
  return (
    <View
      style={layout.fill}
      onLayout={({nativeEvent}) => setRoom(nativeEvent.layout)}>
      {action ? (
        <Touchable
          {...action}
          label={`${action.label}: ${name}`}
          disabledStyle={null}
          style={style}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={name} style={style}>
          {content}
        </View>
      )}
      <View style={[styles.foot, !isUpright && styles.footBeside]}>
        {Boolean(alert || (isUpright && hint)) && (
          <Text
            aria-hidden
            face="keyLabel"
            color={alert ? 'gold' : 'muted'}
            numberOfLines={1}>
            {alert || hint}
          </Text>
        )}
        {Boolean(pill) && (
          <View
            accessible
            role="group"
            aria-label={`${pill}: ${player}`}
            style={styles.pill}>
            <Text face="disc" color="onBright">
              {pill}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

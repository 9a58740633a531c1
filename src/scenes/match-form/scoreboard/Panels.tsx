import {memo, useState} from 'react';
import {View, type LayoutRectangle} from 'react-native';
import {Announcement} from 'components/Announcement';
import {Chip} from 'components/Chip';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {otherSide, SCORE_OF} from 'core/matches/breaks';
import {SIDES, type Side} from 'core/matches/match';
import {boardOf, TARGET_OF} from 'core/scoreboard/board';
import {t} from 'i18n';
import {joinParts, scoreText} from 'i18n/describeMatch';
import {layout} from 'theme/layout';
import {sizeToFit} from 'theme/numerals';
import {useEntry, useOpponent} from '../useEntry';
import {styles} from './styles';
import type {BoardActions} from './useScoreboard';

const LARGEST_NUMERAL = 230;

/** A low panel has the name beside the score, and a flat one no status line either. */
const shapeFor = (height: number) =>
  height >= 120 ? 'tall' : height >= 84 ? 'low' : 'flat';

interface Props {
  side: Side;
  player: string;
  actions: BoardActions;
}

/** As large as its panel allows, to be read from across the table. */
function Numeral({
  value,
  digits,
  isDim,
}: {
  value: number;
  digits: number;
  isDim: boolean;
}) {
  const [room, setRoom] = useState<Pick<LayoutRectangle, 'width' | 'height'>>({
    width: 120,
    height: 56,
  });
  const fontSize = Math.floor(
    Math.min(LARGEST_NUMERAL, room.height, sizeToFit(digits, room.width)),
  );
  return (
    <View
      style={styles.numeralRoom}
      onLayout={({nativeEvent}) => setRoom(nativeEvent.layout)}>
      <Text
        face="hero"
        numberOfLines={1}
        ellipsizeMode="clip"
        color={isDim ? 'muted' : 'text'}
        style={[
          styles.numeral,
          {fontSize, lineHeight: Math.ceil(fontSize * 1.15)},
        ]}>
        {value}
      </Text>
    </View>
  );
}

const Panel = memo(({side, player, actions}: Props) => {
  const view = useEntry(entry => {
    const {rules, score, targets, isOver, breaker, onHill, canGiveRack} =
      boardOf(entry);
    const [own, other] = [side, otherSide(side)].map(
      who => score[SCORE_OF[who]],
    ) as [number, number];
    const target = targets?.[TARGET_OF[side]];
    return {
      rules,
      own,
      isOver,
      digits: String(Math.max(own, other)).length,
      lead:
        isOver && target ? (own >= target ? 1 : -1) : Math.sign(own - other),
      target: entry.format === 'handicap' ? target : undefined,
      isBreaking: breaker === side,
      isOnHill: onHill[side],
      rackButton: entry.inPoints ? {isEnabled: canGiveRack} : null,
    };
  });
  const {rules, own, isOver, target, isOnHill, rackButton} = view;
  const [shape, setShape] = useState<ReturnType<typeof shapeFor>>('tall');
  const inPoints = rules.scoreUnit === 'points';
  const rackLabel = t(`board.${side}Rack`, {row: t(`racks.${rules.rowUnit}`)});
  const onRack = () => actions.onTap({kind: 'rack', side});
  const status = joinParts(
    isOnHill && t('board.onHill'),
    target !== undefined && t('board.needs', {target}),
  );
  const hint = inPoints ? t('board.pointsHint') : t(`board.${side}Hint`);

  return (
    <View style={styles.side}>
      <View
        style={layout.fill}
        onLayout={({nativeEvent}) =>
          setShape(shapeFor(nativeEvent.layout.height))
        }>
        <Touchable
          label={`${inPoints ? t(`board.${side}Points`) : rackLabel}: ${joinParts(`${player} ${own}`, status)}`}
          disabled={isOver}
          style={[
            styles.panel,
            styles[`${shape}Panel`],
            view.lead > 0 && styles.leading,
          ]}
          disabledStyle={null}
          onPress={inPoints ? () => actions.onOpen(side) : onRack}>
          <Text
            face="boardLabel"
            numberOfLines={1}
            style={shape === 'tall' ? styles.player : styles.playerBeside}>
            {player}
          </Text>
          <Numeral value={own} digits={view.digits} isDim={view.lead < 0} />
        </Touchable>
        {shape !== 'flat' && (
          <View style={styles.status}>
            <Text
              aria-hidden
              face="gridLabel"
              color={isOnHill ? 'gold' : 'muted'}
              numberOfLines={1}>
              {status || (!isOver && hint)}
            </Text>
            {view.isBreaking && (
              <View
                accessible
                role="group"
                aria-label={t('board.breakingIs', {player})}
                style={styles.breaking}>
                <Text face="disc" color="onBright">
                  {t('board.breaking')}
                </Text>
              </View>
            )}
          </View>
        )}
      </View>
      {rackButton && (
        <Chip
          label={rackLabel}
          face="gridLabel"
          disabled={!rackButton.isEnabled}
          style={styles.fixed}
          onPress={onRack}
        />
      )}
    </View>
  );
});

export function Panels({actions}: {actions: BoardActions}) {
  const score = useEntry(entry => boardOf(entry).score);
  const players = {me: t('match.you'), opponent: useOpponent().name};
  return (
    <View
      role="group"
      aria-label={t('board.scoreIs', {score: scoreText(score)})}
      style={styles.panels}>
      {SIDES.map(side => (
        <Panel
          key={side}
          side={side}
          player={players[side]}
          actions={actions}
        />
      ))}
      <Announcement
        text={t('board.announcement', {...score, opponent: players.opponent})}
      />
    </View>
  );
}

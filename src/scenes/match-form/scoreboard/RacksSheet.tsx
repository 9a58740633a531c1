import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {breakFactsOf} from 'core/entry/readEntry';
import {breakerOf, winnerOf} from 'core/matches/breaks';
import {SIDES} from 'core/matches/match';
import {effectOf} from 'core/scoreboard/applyTap';
import {boardOf} from 'core/scoreboard/board';
import {t} from 'i18n';
import {joinParts, scoreText} from 'i18n/describeMatch';
import {rowName, rowPlace} from 'i18n/describeRacks';
import {layout} from 'theme/layout';
import {BreakChoice} from '../BreakChoice';
import {useEntry} from '../useEntry';
import {styles} from './styles';
import type {BoardActions} from './useScoreboard';

/** Corrects who broke and who won, newest rack first. The score follows. */
export function RacksSheet({actions}: {actions: BoardActions}) {
  const entry = useEntry(whole => whole);
  const {rules, score, index: played} = boardOf(entry);
  const facts = breakFactsOf(entry);

  const renderRack = (index: number) => {
    const rack = entry.racks[index];
    const winner = winnerOf(rack);
    const breaker = breakerOf(facts, index);
    const star = {kind: 'correctStar', index} as const;
    return (
      <View style={styles.correction}>
        <View style={layout.fill}>
          <Text face="boardLabel">{rowName(rules, index)}</Text>
          {breaker && (
            <Text face="gridLabel" color="muted">
              {t(`racks.${breaker}Broke`)}
            </Text>
          )}
        </View>
        {SIDES.map(side => {
          const tap = {kind: 'correctWinner', index, side} as const;
          return (
            <Chip
              key={side}
              label={t(`racks.${side}Won`, {row: rowPlace(rules, index)})}
              text={t(`board.${side}Won`)}
              face="boardLabel"
              fill={side === 'me' ? 'green' : 'red'}
              isSelected={side === winner}
              disabled={side !== winner && !effectOf(entry, tap)}
              style={styles.fixed}
              onPress={() => actions.onTap(tap)}
            />
          );
        })}
        {rules.tracksBreaks && (
          <Chip
            label={t('racks.breakAndRunCell', {row: rowName(rules, index)})}
            text=""
            icon={rack?.breakAndRun ? 'star' : 'star-outline'}
            isSelected={rack?.breakAndRun ?? false}
            fill="gold"
            disabled={!effectOf(entry, star)}
            style={styles.fixed}
            onPress={() => actions.onTap(star)}
          />
        )}
      </View>
    );
  };

  return (
    <Sheet
      title={joinParts(t(`racks.${rules.rowUnit}Section`), scoreText(score))}
      header={
        rules.tracksBreaks &&
        !facts.isSolo && (
          <BreakChoice
            onFirst={side => actions.onTap({kind: 'firstBreaker', side})}
            onOrder={order => actions.onTap({kind: 'breakOrder', order})}
          />
        )
      }
      items={Array.from({length: played}, (_, offset) => played - 1 - offset)}
      keyOf={String}
      renderItem={renderRack}
      footer={
        <Chip
          label={t('board.moreInDetails')}
          face="boardLabel"
          onPress={actions.onRackDetails}
        />
      }
      onClose={() => actions.onOpen(null)}
    />
  );
}

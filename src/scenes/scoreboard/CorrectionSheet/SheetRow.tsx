import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {isSolo} from 'core/entry/matchEntry';
import {playedSoFar} from 'core/entry/readEntry';
import {pointsText} from 'core/entry/rowEntry';
import {shownRows} from 'core/entry/rows';
import {BLANK_ROWS} from 'core/matches/rows';
import {SIDES} from 'core/matches/sides';
import {pointsOf} from 'core/matches/timeline';
import {boardOf} from 'core/scoreboard/board';
import {t} from 'i18n';
import {joinParts} from 'i18n/describeMatch';
import {inningText, rowName, rowPlace} from 'i18n/describeRacks';
import {starAction, type RowProps} from 'scenes/match-draft/RowChoices';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';
import {layout} from 'theme/layout';
import {styles} from '../styles';
import {SheetFields} from './SheetFields';

interface Props {
  index: number;
  isOpen: boolean;
  onToggle(): void;
}

export function SheetRow({index, isOpen, onToggle}: Props) {
  const {act} = useOpenDraft();
  const props = useEntry((entry): RowProps => {
    const board = boardOf(entry);
    const step =
      index === board.index ? board : playedSoFar(entry).timeline.steps[index];
    return {
      index,
      rules: board.rules,
      row: shownRows(entry).read[index] ?? BLANK_ROWS[board.rules.rowUnit],
      breaker: step?.breaker ?? null,
      isSolo: isSolo(entry),
    };
  });
  const {row, rules, breaker} = props;
  const place = {row: rowPlace(rules, index)};
  const note =
    row.kind === 'inning'
      ? inningText(row)
      : joinParts(
          pointsText(pointsOf(row)),
          breaker && t(`racks.${breaker}Broke`),
        );
  return (
    <View style={layout.stack}>
      <View style={styles.correction}>
        <Touchable
          label={t('racks.edit', place)}
          aria-expanded={isOpen}
          style={[layout.fill, styles.caption]}
          onPress={onToggle}>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
          <Text face="boardLabel" style={layout.shrink}>
            {rowName(rules, index)}
          </Text>
        </Touchable>
        {row.kind !== 'inning' &&
          SIDES.map(side => (
            <Chip
              key={side}
              label={t(`racks.${side}Won`, place)}
              text={t(`board.${side}Won`)}
              face="boardLabel"
              fill={side === 'me' ? 'green' : 'red'}
              isSelected={side === row.winner}
              style={styles.fixed}
              onPress={() =>
                side !== row.winner && act({kind: 'winner', index, side})
              }
            />
          ))}
        {row.kind === 'rack' && (
          <Chip
            label={t('racks.breakAndRunCell', {row: rowName(rules, index)})}
            text=""
            icon={row.breakAndRun ? 'star' : 'star-outline'}
            isSelected={row.breakAndRun}
            fill="gold"
            style={styles.fixed}
            onPress={() => act(starAction(index, row))}
          />
        )}
      </View>
      {note !== '' && (
        <Text face="gridLabel" color="muted" style={styles.rowNote}>
          {note}
        </Text>
      )}
      {isOpen && <SheetFields {...props} onRemoved={onToggle} />}
    </View>
  );
}

import {View} from 'react-native';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Disclosure} from 'components/Disclosure';
import {useGrowingCount} from 'components/List/useGrowingCount';
import {Message} from 'components/Message';
import {Revealed} from 'components/ScrollArea/Revealed';
import {isBlankRack} from 'core/entry/rackEntry';
import {
  breakFactsOf,
  racksOf,
  shownRacks,
  warningsOf,
} from 'core/entry/readEntry';
import {breakerOf} from 'core/matches/breaks';
import {rulesOf} from 'core/matches/disciplines';
import {sumRacks} from 'core/matches/rackTotals';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {
  describeWarning,
  rowCount,
  rowWord,
  summariseRacks,
} from 'i18n/describeRacks';
import {layout} from 'theme/layout';
import {BreakChoice} from '../BreakChoice';
import {useEntry} from '../useEntry';
import {RackRow} from './RackRow';
import {styles} from './styles';
import {useRacks, type RacksView} from './useRacks';

function Rows({panel, actions, canUndo, onUndo}: RacksView) {
  const {rules, rows, facts, isBlank, keepsRacks} = useEntry(entry => ({
    rules: rulesOf(entry),
    rows: shownRacks(entry),
    facts: breakFactsOf(entry),
    isBlank: entry.racks.every(isBlankRack),
    keepsRacks: entry.keepsRacks,
  }));
  const drawn = Math.max(useGrowingCount(rows.length), (panel?.index ?? 0) + 1);
  const showsStars = rules.tracksBreaks || rows.some(row => row.breakAndRun);
  return (
    <View style={styles.rows}>
      {rules.tracksBreaks && !facts.isSolo && (
        <BreakChoice
          onFirst={actions.onFirstBreaker}
          onOrder={actions.onBreakOrder}
        />
      )}
      <Chip
        isQuiet
        label={t('racks.nothingToRecord')}
        isSelected={isBlank && keepsRacks}
        disabled={!isBlank}
        onPress={actions.onToggleKept}
      />
      {rows.slice(0, drawn).map((rack, index) => (
        <RackRow
          key={index}
          index={index}
          rack={rack}
          rules={rules}
          showsStar={showsStars}
          isOwnBreak={breakerOf(facts, index) === 'me'}
          panel={panel?.index === index ? panel.kind : null}
          actions={actions}
        />
      ))}
      <View style={layout.wrap}>
        <Chip
          repeats
          label={t('common.undo')}
          icon="undo"
          disabled={!canUndo}
          onPress={onUndo}
        />
        <Chip
          repeats
          label={t('racks.add', {row: rowWord(rules)})}
          icon="plus"
          onPress={actions.onAdd}
        />
      </View>
    </View>
  );
}

export function RackSection() {
  const view = useRacks();
  const {rules, totals, warnings, isHeld, problem} = useEntry(
    (entry, problems) => ({
      rules: rulesOf(entry),
      totals: sumRacks(racksOf(entry)),
      warnings: warningsOf(entry),
      isHeld: entry.rowsHeldAt !== null,
      problem: problems.racks,
    }),
  );
  const isMiscounted = warnings.some(({code}) =>
    code.endsWith('RowsThanPlayed'),
  );

  return (
    <Card style={styles.card}>
      <Disclosure
        title={t(`racks.${rules.rowUnit}Section`)}
        summary={
          totals.racks > 0
            ? summariseRacks(totals, rules) || rowCount(totals.racks, rules)
            : t(`racks.${rules.rowUnit}Invitation`)
        }
        isOpen={view.isOpen}
        onToggle={view.onToggle}
      />
      {view.isOpen && (
        <Revealed>
          <Rows {...view} />
        </Revealed>
      )}
      {warnings.map(warning => (
        <Message
          key={warning.code}
          tone="warning"
          text={describeWarning(warning, rules)}
        />
      ))}
      {isMiscounted && isHeld && (
        <Chip label={t('racks.fit')} onPress={view.actions.onFit} />
      )}
      <Message text={describeProblem(problem)} />
    </Card>
  );
}

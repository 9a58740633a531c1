import {useEffectEvent, useLayoutEffect, useState} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Disclosure} from 'components/Disclosure';
import {useGrowingCount} from 'components/List/useGrowingCount';
import {Message} from 'components/Message';
import {Revealed} from 'components/ScrollArea/Revealed';
import {Text} from 'components/Text';
import {rulesFor} from 'core/entry/format';
import {isSolo} from 'core/entry/matchEntry';
import {playedSoFar, warningsOf} from 'core/entry/readEntry';
import {shownRows} from 'core/entry/rows';
import {checkRowOnce} from 'core/matches/checkRow';
import {sumRacks} from 'core/matches/rackTotals';
import {useFormFrame} from 'features/forms/EntryForm/formContext';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {
  describeWarning,
  rowCount,
  rowsWord,
  rowWord,
  summariseRacks,
} from 'i18n/describeRacks';
import {BreakChoice} from 'scenes/match-draft/BreakChoice';
import {RefusalMessage} from 'scenes/match-draft/RefusalMessage';
import {useDraft, useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';
import {layout} from 'theme/layout';
import {RackRow, type Panel} from './RackRow';
import {styles} from './styles';

interface RowsProps {
  panel: Panel | null;
  onPanel(panel: Panel | null): void;
}

function Rows({panel, onPanel}: RowsProps) {
  const {act} = useOpenDraft();
  const view = useEntry(entry => ({
    ...shownRows(entry),
    rules: rulesFor(entry),
    breakers: playedSoFar(entry).timeline.steps.map(step => step.breaker),
    warnings: warningsOf(entry),
    isSolo: isSolo(entry),
    isBlank: entry.rows.length === 0,
    areAskedFor: entry.leastRows > 0,
  }));
  const {rules, read, isBlank, areAskedFor} = view;
  // Once offered it stays, so that no row moves under a thumb.
  const [wasBlank] = useState(isBlank);
  const drawn = Math.max(useGrowingCount(read.length), (panel?.index ?? 0) + 1);
  return (
    <View style={styles.rows}>
      {rules.tracksBreaks && !view.isSolo && <BreakChoice />}
      {(wasBlank || isBlank) && (
        <View style={layout.spread}>
          <Text face="caption" color="muted" style={styles.asIsHint}>
            {t(isBlank ? 'racks.nothingToRecordHint' : 'racks.blanksCount', {
              rows: rowsWord(rules),
            })}
          </Text>
          <Chip
            style={styles.asIs}
            isQuiet
            label={t('racks.nothingToRecord')}
            isSelected={isBlank && areAskedFor}
            disabled={!isBlank}
            onPress={() => act({kind: 'nothingToRecord', isOn: !areAskedFor})}
          />
        </View>
      )}
      {read.slice(0, drawn).map((row, index) => (
        <RackRow
          key={index}
          index={index}
          row={row}
          entered={view.entered[index]!}
          rules={rules}
          breaker={view.breakers[index] ?? null}
          isSolo={view.isSolo}
          warnings={view.warnings.filter(warning => warning.index === index)}
          panel={panel?.index === index ? panel.kind : null}
          onPanel={onPanel}
        />
      ))}
      <Chip
        repeats
        label={t('racks.add', {row: rowWord(rules)})}
        icon="plus"
        onPress={() => act({kind: 'addRow'})}
      />
      <RefusalMessage />
    </View>
  );
}

/** A refused save opens the first row that has a fault. */
function useFaultyRow(onFound: (index: number) => void) {
  const {read} = useOpenDraft();
  const {refusals} = useFormFrame();
  const onRefused = useEffectEvent(() => {
    const index = shownRows(read().entry).read.findIndex(
      row => Object.keys(checkRowOnce(row)).length > 0,
    );
    if (index >= 0) {
      onFound(index);
    }
  });
  useLayoutEffect(() => {
    if (refusals > 0) {
      onRefused();
    }
  }, [refusals]);
}

export function RackSection() {
  const {act, show} = useOpenDraft();
  const isOpen = useDraft(draft => draft.areRowsOpen);
  const [panel, setPanel] = useState<Panel | null>(null);
  useFaultyRow(index => {
    show({areRowsOpen: true});
    setPanel({index, kind: 'fields'});
  });
  const {rules, totals, warnings, canFit, problem} = useEntry(
    (entry, problems) => ({
      rules: rulesFor(entry),
      totals: sumRacks(playedSoFar(entry).played.racks),
      // Open rows show their own.
      warnings: warningsOf(entry).filter(
        ({index}) => !isOpen || index === undefined,
      ),
      canFit:
        entry.unloggedRacks > 0 ||
        entry.leastRows > Math.max(1, entry.rows.length),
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
        isOpen={isOpen}
        onToggle={() => show({areRowsOpen: !isOpen})}
      />
      {isOpen && (
        <Revealed>
          <Rows panel={panel} onPanel={setPanel} />
        </Revealed>
      )}
      {warnings.map(warning => (
        <Message
          key={`${warning.code}/${warning.index}`}
          tone="warning"
          text={describeWarning(warning, rules)}
        />
      ))}
      {isMiscounted && canFit && (
        <Chip label={t('racks.fit')} onPress={() => act({kind: 'fitRows'})} />
      )}
      <Message text={describeProblem(problem)} />
    </Card>
  );
}

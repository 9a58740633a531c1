import {View} from 'react-native';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Disclosure} from 'components/Disclosure';
import {useGrowingCount} from 'components/List/useGrowingCount';
import {Message} from 'components/Message';
import {Revealed} from 'components/ScrollArea/Revealed';
import {isBlankRack} from 'core/entry/rackEntry';
import {racksOf, scoreOf, shownRacks} from 'core/entry/readEntry';
import {rulesOf} from 'core/matches/disciplines';
import {totalRacks} from 'core/matches/rackTotals';
import {rackCountWarnings, racksPlayed} from 'core/matches/warnings';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {
  describeWarning,
  rowCount,
  rowWord,
  summariseRacks,
} from 'i18n/describeRacks';
import {RackColumns} from 'scenes/shared/RackColumns';
import {layout} from 'theme/layout';
import type {SectionProps} from '../sectionProps';
import {RackRow} from './RackRow';
import {styles} from './styles';
import {useRacks} from './useRacks';

export function RackSection({form}: Pick<SectionProps, 'form'>) {
  const {values, problems} = form;
  const {isOpen, panel, actions, canUndo, onToggle, onUndo} = useRacks(form);
  const rules = rulesOf(values.discipline);
  const rows = shownRacks(values);
  const stored = racksOf(values);
  const score = scoreOf(values);
  const played = racksPlayed(score, rules);
  const drawn = Math.max(
    useGrowingCount(isOpen ? rows.length : 0),
    (panel?.index ?? 0) + 1,
  );
  const canTrim =
    played !== null &&
    stored.length > played &&
    rows.slice(-1).every(isBlankRack);

  return (
    <Card style={styles.card}>
      <Disclosure
        title={t(`racks.${rules.rowUnit}Section`)}
        summary={
          stored.length > 0
            ? summariseRacks(totalRacks(stored)) ||
              rowCount(stored.length, rules)
            : t('racks.invitation')
        }
        isOpen={isOpen}
        onToggle={onToggle}
      />
      {isOpen && (
        <Revealed>
          <View style={styles.rows}>
            <RackColumns
              rules={rules}
              more={[
                'racks.safetyMadeColumn',
                'racks.safetyMissedColumn',
                'racks.foulColumn',
              ]}
              style={styles.row}
            />
            {rows.slice(0, drawn).map((rack, index) => (
              <RackRow
                key={index}
                index={index}
                rack={rack}
                rules={rules}
                panel={panel?.index === index ? panel.kind : null}
                actions={actions}
              />
            ))}
            <View style={layout.wrap}>
              <Chip
                label={t('common.undo')}
                icon="undo"
                disabled={!canUndo}
                onPress={onUndo}
              />
              <Chip
                label={t('racks.add', {row: rowWord(rules)})}
                icon="plus"
                onPress={actions.onAdd}
              />
            </View>
          </View>
        </Revealed>
      )}
      {rackCountWarnings(stored, score, rules).map(warning => (
        <Message
          key={warning.code}
          tone="warning"
          text={describeWarning(warning)}
        />
      ))}
      {canTrim && <Chip label={t('racks.trim')} onPress={actions.onTrim} />}
      <Message text={describeProblem(problems.racks)} />
    </Card>
  );
}

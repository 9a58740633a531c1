import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Input, NUMBER_INPUT} from 'components/Input';
import {Message} from 'components/Message';
import {Revealed} from 'components/ScrollArea/Revealed';
import {Text} from 'components/Text';
import {RACK_FIELDS, readRack, type RackEntry} from 'core/entry/rackEntry';
import type {Problems} from 'core/input/problems';
import type {DisciplineRules} from 'core/matches/disciplines';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {rowPlace} from 'i18n/describeRacks';
import {layout} from 'theme/layout';
import {useTextScale} from 'theme/textScale';
import {styles} from './styles';
import type {RackActions} from './useRacks';

const FIELD_WIDTH = 62;
const MOST_LABEL_SCALE = 1.3;

export interface RackProps {
  index: number;
  rack: RackEntry;
  rules: DisciplineRules;
  actions: RackActions;
}

export function RunChips({index, rack, rules, actions}: RackProps) {
  const runs = Array.from({length: (rules.longestRun ?? 0) + 1}, (_, n) => n);
  return (
    <Revealed>
      <View style={[styles.panel, layout.wrap]}>
        {runs.map(run => (
          <Chip
            key={run}
            label={t('racks.runOf', {run})}
            text={String(run)}
            isSelected={run === readRack(rack).highRun}
            style={styles.runChip}
            onPress={() => actions.onPickRun(index, run)}
          />
        ))}
      </View>
    </Revealed>
  );
}

export function RackFields({
  index,
  rack,
  rules,
  actions,
  problems,
}: RackProps & {problems: Problems}) {
  const width = FIELD_WIDTH * Math.min(useTextScale(), MOST_LABEL_SCALE);
  return (
    <Revealed>
      <View style={styles.panel}>
        <View style={layout.wrap}>
          {RACK_FIELDS.map(field => (
            <View key={field} style={[styles.field, {width}]}>
              <Text face="gridLabel" color="muted" style={layout.centeredText}>
                {t(`racks.${field}`)}
              </Text>
              <Input
                {...NUMBER_INPUT}
                label={t(`racks.${field}`)}
                placeholder="0"
                face="cell"
                value={rack[field]}
                isInvalid={Boolean(problems[field])}
                onChangeText={text => actions.onType(index, field, text)}
                style={styles.fieldInput}
              />
            </View>
          ))}
        </View>
        {RACK_FIELDS.map(field => (
          <Message key={field} text={describeProblem(problems[field])} />
        ))}
        <Chip
          label={t('racks.remove', {row: rowPlace(rules, index)})}
          icon="trash-can-outline"
          color="muted"
          onPress={() => actions.onRemove(index)}
        />
      </View>
    </Revealed>
  );
}
